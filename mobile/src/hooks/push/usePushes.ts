import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { RootRoutes } from '@/components/navigation/routes';
import { pushChannel } from '@/config/pushChannel';
import { recheckPermission } from '@/push/permission';
import { keepRegistered } from '@/push/registration';
import { useNetwork } from '@/store/network';
import { newsClient } from '@/store/news';
import { useDeviceSettings } from './useDeviceSettings';
import { useIsInForeground } from '@/hooks/device/useIsInForeground';

/** For the app's root. `navigation` is null until it can navigate, and a tap waits for that. */
export function usePushes(navigation: NavigationContainerRef<RootRoutes> | null): void {
  const settings = useDeviceSettings();
  const isConnected = useNetwork((network) => network.isConnected);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    void recheckPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheckPermission();
    });
    return () => subscription.remove();
  }, [isConnected]);

  useEffect(
    () => (isConnected && settings !== undefined ? keepRegistered(settings) : undefined),
    [settings, isConnected, isInForeground],
  );

  useEffect(() => pushChannel?.onReceive(() => newsClient.checkNow()), []);

  useEffect(() => {
    if (!navigation) return;
    return pushChannel?.onOpen(({ articleId }) =>
      navigation.navigate('Article', { id: articleId }),
    );
  }, [navigation]);
}
