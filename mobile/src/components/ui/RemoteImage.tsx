import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNetwork } from '@/store/network';

interface RemoteImageProps extends Pick<ImageProps, 'contentFit' | 'transition' | 'onLoad'> {
  url: string | null;
  /** Shown when there is no image, or it cannot be loaded. */
  fallback?: ReactNode;
}

/** Fills its parent. Safe in a recycled row: neither a picture nor a failure outlives its url. */
export function RemoteImage({ url, fallback, ...props }: RemoteImageProps) {
  const isConnected = useNetwork((network) => network.isConnected);
  const [failure, setFailure] = useState<{ url: string; isConnected: boolean }>();
  // What failed without a connection is worth another try with one.
  const hasFailed = failure?.url === url && failure.isConnected === isConnected;
  if (url === null || hasFailed) return fallback;
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      onError={() => setFailure({ url, isConnected })}
      {...props}
    />
  );
}
