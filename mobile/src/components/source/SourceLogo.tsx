import { isLoadable } from '@/platform/isLoadable';
import { monogramOf, type Source } from '@vrelo/core';
import { useState } from 'react';
import { View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';

interface SourceLogoProps {
  source: Source;
  size: number;
}

/** The portal's logo, and its initial until that has loaded or when it never does. */
export function SourceLogo({ source, size }: SourceLogoProps) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { initial, colour } = monogramOf(source);
  const borderRadius = size * 0.28;
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius }}
    >
      {loadedUrl === source.logoUrl ? (
        <View className="m-px flex-1 bg-paper" style={{ borderRadius }} />
      ) : (
        <Text
          weight="bold"
          tone="paper"
          allowFontScaling={false}
          className="text-center"
          style={{ backgroundColor: colour, fontSize: size * 0.58, lineHeight: size }}
        >
          {initial}
        </Text>
      )}
      <RemoteImage
        url={isLoadable(source.logoUrl) ? source.logoUrl : null}
        contentFit="contain"
        onLoad={() => setLoadedUrl(source.logoUrl)}
      />
    </View>
  );
}

interface SourceLogosProps {
  sources: readonly Source[];
  size: number;
  limit: number;
}

/** The first few logos, for a row that sets their gaps. */
export function SourceLogos({ sources, size, limit }: SourceLogosProps) {
  return sources
    .slice(0, limit)
    .map((source) => <SourceLogo key={source.id} source={source} size={size} />);
}
