import { useQuery } from '@tanstack/react-query';
import { HOUR, SECOND } from '@vrelo/core';
import { useEffect, useState } from 'react';
import { fetchSuccessors } from '@/api/topics';
import { keepSynced } from '@/library/keepSynced';
import { useAccount } from '@/store/account';
import { library } from '@/store/library';
import { watchLibraryOwner } from '@/store/libraryOwner';
import { useNetwork } from '@/store/network';
import { useIsInForeground } from '@/hooks/device/useIsInForeground';

/** Lets Home draw its first cards before hundreds of saves are read. */
const LAUNCH_PAUSE = SECOND / 2;

/** For the app's root: reads the library, hands it to whoever is signed in, and keeps it synced. */
export function useLibrarySync(): void {
  const isRestored = useRestoreAfterLaunch();
  const isReady = useAccount(({ isKnown }) => isRestored && isKnown);
  const uid = useAccount(({ account }) => (isReady ? account?.uid : undefined));
  const isConnected = useNetwork((network) => network.isConnected);
  const isActive = useIsInForeground() && isConnected && isReady;

  useEffect(() => watchLibraryOwner(), []);
  useEffect(() => (isActive && uid ? keepSynced(library) : undefined), [isActive, uid]);
  useQuery({
    queryKey: ['mergedFollows', uid],
    queryFn: () => library.followSuccessors(fetchSuccessors).then(() => null),
    enabled: isActive,
    staleTime: HOUR,
    notifyOnChangeProps: [],
  });
}

function useRestoreAfterLaunch(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const restore = () => void library.restore().then(() => setIsRestored(true));
    const timer = setTimeout(restore, LAUNCH_PAUSE);
    return () => clearTimeout(timer);
  }, []);
  return isRestored;
}
