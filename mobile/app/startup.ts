import type { NavigationContainerRef } from '@react-navigation/native';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { HOUR, SECOND } from '@vrelo/core';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { fetchSuccessors } from '@/api/topics';
import { showToast } from '@/store/toast';
import { pushChannel } from '@/config/pushChannel';
import { useIsInForeground, useReaderLanguage } from '@/hooks/device';
import type { RootRoutes } from '@/hooks/navigation';
import { declareLanguage } from '@/platform/declareLanguage';
import { i18n } from '@/i18n/i18n';
import { keepSynced } from '@/saved/keepSynced';
import { recheckPermission, restorePushState } from '@/push/pushState';
import { keepRegistered } from '@/push/registration';
import { useAccount } from '@/store/account';
import { unstoredChoices } from '@/store/deviceRecord';
import { saved } from '@/saved/saved';
import { checkAccount, restoreSession, watchSavedOwner } from '@/saved/session';
import { useNetwork, watchNetwork } from '@/store/network';
import { newsClient } from '@/store/news';
import { restorePreferences } from '@/store/preferences';
import { restoreReadMarks } from '@/store/readMarks';
import { restoreRecentQueries } from '@/store/recentQueries';
import { useDeviceSettings } from '@/hooks/push';

/** True once the device's records are read. The reading starts with the app, and never fails. */
export const useStoredDataReady = create<boolean>((set) => {
  const records = [
    restorePreferences(),
    restoreReadMarks(),
    restorePushState(),
    restoreRecentQueries(),
    newsClient.restore(),
  ];
  void Promise.all(records).then(() => set(true));
  return false;
});

const warn = () => showToast({ message: i18n.t('notStored'), tone: 'failure' });

/** For the app's root: tells the reader of a choice that the device could not store. */
export function useStorageWatch(): void {
  useEffect(() => unstoredChoices.subscribe(warn), []);
}

/** Keeps the app in the reader's language. */
export function useInterfaceLanguage(): void {
  const language = useReaderLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    declareLanguage?.(language);
  }, [language]);
}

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

/** For the app's root: resumes the session, and notices when it has ended elsewhere. */
export function useAccountWatch(): void {
  const isInForeground = useIsInForeground();
  const isConnected = useNetwork((network) => network.isConnected);

  useEffect(() => {
    void restoreSession().then(checkAccount);
    // Not a selector: the root must not render again while the first cards are drawn.
    return useAccount.subscribe(({ endedElsewhere }, before) => {
      if (endedElsewhere && before.account)
        showToast({ message: i18n.t('account:signOut.elsewhere') });
    });
  }, []);
  useEffect(() => {
    if (isInForeground && isConnected) void checkAccount();
  }, [isInForeground, isConnected]);
}

/** Lets Home draw its first cards before hundreds of saves are read. */
const LAUNCH_PAUSE = SECOND / 2;

/** For the app's root: reads Saved, hands it to whoever is signed in, and keeps it synced. */
export function useSavedSync(): void {
  const isRestored = useRestoreAfterLaunch();
  const isReady = useAccount(({ isKnown }) => isRestored && isKnown);
  const uid = useAccount(({ account }) => (isReady ? account?.uid : undefined));
  const isConnected = useNetwork((network) => network.isConnected);
  const isActive = useIsInForeground() && isConnected && isReady;

  useEffect(() => watchSavedOwner(), []);
  useEffect(() => (isActive && uid ? keepSynced(saved) : undefined), [isActive, uid]);
  useQuery({
    queryKey: ['mergedFollows', uid],
    queryFn: () => saved.followSuccessors(fetchSuccessors).then(() => null),
    enabled: isActive,
    staleTime: HOUR,
    notifyOnChangeProps: [],
  });
}

function useRestoreAfterLaunch(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const restore = () => void saved.restore().then(() => setIsRestored(true));
    const timer = setTimeout(restore, LAUNCH_PAUSE);
    return () => clearTimeout(timer);
  }, []);
  return isRestored;
}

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
