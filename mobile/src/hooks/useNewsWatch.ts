import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useNetwork, watchNetwork } from '@/store/network';
import { newsDesk } from '@/store/news';
import { useStoredDataReady } from './useStoredDataReady';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** For the app's root: checks for news in the foreground, and recovers when back online. */
export function useNewsWatch(): void {
  const isReady = useStoredDataReady();
  const isWatching = useSyncExternalStore(onAppStateChange, isInForeground) && isReady;
  const isConnected = useNetwork((network) => network.isConnected);

  useEffect(() => watchNetwork(), []);
  useEffect(() => (isWatching ? newsDesk.watch() : undefined), [isWatching]);
  useEffect(() => {
    onlineManager.setOnline(isConnected);
    newsDesk.setConnected(isConnected);
    if (isWatching && isConnected) newsDesk.recover();
  }, [isWatching, isConnected]);
}
