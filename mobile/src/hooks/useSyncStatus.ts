import { useStore } from 'zustand';
import { outboxIn, type Entries } from '@/library/entry';
import { library } from '@/store/library';

interface SyncStatus {
  /** `waiting`: the last sync failed, or some changes are still only on this device. */
  status: 'synced' | 'syncing' | 'waiting';
  waitingCount: number;
}

const outboxSize = ({ entries }: { entries: Entries<unknown> }) => outboxIn(entries).length;

export function useSyncStatus(): SyncStatus {
  const lastSync = useStore(library.lastSync);
  const waitingCount =
    useStore(library.saved.store, outboxSize) + useStore(library.followed.store, outboxSize);
  if (lastSync === 'running') return { status: 'syncing', waitingCount };
  return { status: lastSync === 'failed' || waitingCount > 0 ? 'waiting' : 'synced', waitingCount };
}
