import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface RemoteImageProps extends Pick<ImageProps, 'contentFit' | 'transition' | 'onLoad'> {
  url: string | null;
  /** Shown when there is no image, or it cannot be loaded. */
  fallback?: ReactNode;
}

/** Fills its parent. Safe in a recycled row: neither a picture nor a failure outlives its url. */
export function RemoteImage({ url, fallback, ...props }: RemoteImageProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (url === null || url === failedUrl) return fallback;
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUrl(url)}
      {...props}
    />
  );
}
