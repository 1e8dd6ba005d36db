import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNetwork, watchNetwork } from '@/store/network';
import { newsClient } from '@/store/news';
import { useIsInForeground } from '@/hooks/device/useIsInForeground';
import { useStoredDataReady } from '@/hooks/device/useStoredDataReady';

/** For the app's root: checks for news in the foreground, and recovers when back online. */
export function useNewsWatch(): void {
  const isReady = useStoredDataReady();
  const isWatching = useIsInForeground() && isReady;
  const isConnected = useNetwork((network) => network.isConnected);

  useEffect(() => watchNetwork(), []);
  useEffect(() => (isWatching ? newsClient.watch() : undefined), [isWatching]);
  useEffect(() => {
    onlineManager.setOnline(isConnected);
    newsClient.setConnected(isConnected);
    if (isWatching && isConnected) newsClient.recover();
  }, [isWatching, isConnected]);
}
