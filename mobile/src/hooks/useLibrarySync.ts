import { useQuery } from '@tanstack/react-query';
import { HOUR, SECOND } from '@vrelo/core';
import { useEffect, useState } from 'react';
import { fetchTopic } from '@/api/topics';
import { keepSynced } from '@/library/keepSynced';
import { useAccount } from '@/store/account';
import { library } from '@/store/library';
import { useNetwork } from '@/store/network';
import { useIsInForeground } from './useIsInForeground';

/** Lets Home draw its first cards before hundreds of saves are read. */
const LAUNCH_PAUSE = SECOND / 2;

/** For the app's root: reads the library, hands it to whoever is signed in, and keeps it synced. */
export function useLibrarySync(): void {
  const hasLaunched = useHasLaunched();
  const uid = useAccount(({ account, isKnown }) => (isKnown ? (account?.uid ?? null) : undefined));
  const isConnected = useNetwork((network) => network.isConnected);
  const isActive = useIsInForeground() && isConnected && hasLaunched && uid !== undefined;

  useEffect(() => {
    if (uid !== undefined) void library.setAccount(uid);
  }, [uid]);
  useEffect(() => {
    if (hasLaunched) void library.restore();
  }, [hasLaunched]);
  useEffect(() => (isActive && uid ? keepSynced(library) : undefined), [isActive, uid]);
  useQuery({
    queryKey: ['mergedFollows', uid],
    queryFn: () => library.followSuccessors(fetchTopic).then(() => null),
    enabled: isActive,
    staleTime: HOUR,
    notifyOnChangeProps: [],
  });
}

function useHasLaunched(): boolean {
  const [hasLaunched, setHasLaunched] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLaunched(true), LAUNCH_PAUSE);
    return () => clearTimeout(timer);
  }, []);
  return hasLaunched;
}
