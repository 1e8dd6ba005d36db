import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNetwork, watchNetwork } from '@/store/network';
import { newsDesk } from '@/store/news';
import { useIsInForeground } from './useIsInForeground';
import { useStoredDataReady } from './useStoredDataReady';

/** For the app's root: checks for news in the foreground, and recovers when back online. */
export function useNewsWatch(): void {
  const isReady = useStoredDataReady();
  const isWatching = useIsInForeground() && isReady;
  const isConnected = useNetwork((network) => network.isConnected);

  useEffect(() => watchNetwork(), []);
  useEffect(() => (isWatching ? newsDesk.watch() : undefined), [isWatching]);
  useEffect(() => {
    onlineManager.setOnline(isConnected);
    newsDesk.setConnected(isConnected);
    if (isWatching && isConnected) newsDesk.recover();
  }, [isWatching, isConnected]);
}
