import { HOUR, SECOND } from '@vrelo/core';
import { noop } from 'es-toolkit/function';
import { delay, withTimeout } from 'es-toolkit/promise';
import { fetchedArticles } from '@/api/fetchedArticles';
import { queryClient } from '@/api/queryClient';
import { savedServer } from '@/api/saved';
import { fetchSuccessors } from '@/api/topics';
import { useAccount } from '@/store/account';
import { whileOnline } from '@/store/device';
import { stopAll, watch, type Stop } from '@/store/watch';
import { SavedStore } from './SavedStore';

/** Lets Home draw its first cards before hundreds of saves are read. */
const LAUNCH_PAUSE = SECOND / 2;
/** The reader is waiting, and a sync on a silent network takes a minute to give up. */
const FLUSH_DEADLINE = 15 * SECOND;

/** `library` is the folder in which release 1.0 stored these records. */
export const saved = new SavedStore(savedServer, 'library', () => Date.now());

/** Reads the saves and follows soon after the launch, and from then on keeps them current. */
export function watchSaved(): Stop {
  const restored = delay(LAUNCH_PAUSE).then(() => saved.restore());
  const stopCorrecting = fetchedArticles.subscribe(
    (articles) => void restored.then(() => saved.correctSaves(articles)),
  );
  const stopSyncing = watch(
    [saved.saves.store, useAccount],
    () => ({ ...useAccount.getState(), isRestored: saved.saves.store.getState().isRestored }),
    ({ isKnown, isRestored }) => (isKnown && isRestored ? whileOnline(keepCurrent) : undefined),
  );
  return stopAll(stopCorrecting, stopSyncing);
}

function keepCurrent(): Stop {
  checkMergedFollows(HOUR);
  return saved.keepSynced();
}

/** Moves follows of merged topics to their successors, unless that was done within `staleTime`. */
export function checkMergedFollows(staleTime: number): void {
  const queryKey = ['mergedFollows', useAccount.getState().account?.uid];
  const queryFn = () => saved.followSuccessors(fetchSuccessors).then(() => null);
  queryClient.query({ queryKey, queryFn, staleTime, gcTime: Infinity }).catch(noop);
}

/** For sign-out: tries to upload what waits, and is false if it could not. */
export const flushSaved = (): Promise<boolean> =>
  withTimeout(() => saved.flush(), FLUSH_DEADLINE).catch(() => false);
