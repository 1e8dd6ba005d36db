import { useStore } from 'zustand';
import { outboxIn, type Entries } from '@/library/entry';
import { library } from '@/store/library';

interface SyncStatus {
  /** `waiting`: the last sync failed, or some changes are still only on this device. */
  status: 'synced' | 'syncing' | 'waiting';
  waitingCount: number;
  hasFailed: boolean;
}

const outboxSize = ({ entries }: { entries: Entries<unknown> }) => outboxIn(entries).length;

export function useSyncStatus(): SyncStatus {
  const { isRunning, hasFailed } = useStore(library.progress);
  const waitingCount =
    useStore(library.saved.store, outboxSize) + useStore(library.followed.store, outboxSize);
  const statusAtRest = hasFailed || waitingCount > 0 ? 'waiting' : 'synced';
  return { status: isRunning ? 'syncing' : statusAtRest, waitingCount, hasFailed };
}
