import { Image, type ImageProps } from 'expo-image';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '@/lists/news';

interface RemoteImageProps extends Pick<
  ImageProps,
  'contentFit' | 'transition' | 'enforceEarlyResizing' | 'onLoad'
> {
  url: string | null;
  /** Shown when there is no image, or it cannot be loaded. */
  fallback?: ReactNode;
}

/** Fills its parent. Safe in a recycled row: neither a picture nor a failure outlives its url. */
export function RemoteImage({ url, fallback, onLoad, ...props }: RemoteImageProps) {
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<{ url: string; attempt: number }>();
  const loadedUrl = useRef<string>(null);

  // What failed or hung while the server was out of reach is worth another try once it is back.
  useEffect(
    () =>
      useIsOffline.subscribe((isOffline) => {
        if (!isOffline && loadedUrl.current !== url) setAttempt((count) => count + 1);
      }),
    [url],
  );

  if (url === null || (failure?.url === url && failure.attempt === attempt)) return fallback;
  return (
    <Image
      key={attempt}
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      enforceEarlyResizing
      style={StyleSheet.absoluteFill}
      onLoad={(event) => {
        loadedUrl.current = url;
        onLoad?.(event);
      }}
      onError={() => setFailure({ url, attempt })}
      {...props}
    />
  );
}
