import type { Article, Save, Source, Topic } from '@vrelo/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isKept, keptIn, outboxIn, type Entries, type KeptEntry } from '@/library/entry';
import type { Shelf } from '@/library/Shelf';
import { library } from '@/store/library';
import { follow, save, unfollow, unsave } from '@/store/savedActions';

/** What a shelf holds, newest first. Undefined until it has been read from the device. */
export function useShelf<Content>(shelf: Shelf<Content>): KeptEntry<Content>[] | undefined {
  const { entries, isRestored } = useStore(shelf.store);
  useEffect(() => void shelf.restore(), [shelf]);
  return useMemo(() => (isRestored ? keptIn(entries) : undefined), [entries, isRestored]);
}

export function useSave(id: string): Save | undefined {
  // A link can open a saved article before the launch has got round to reading the saves.
  useEffect(() => void library.restore(), []);
  return useStore(library.saved.store, ({ entries }) => entries.get(id)?.content ?? undefined);
}

/** `source` is stored with the save. An article whose source is unknown is shown nowhere. */
export function useSaveToggle(article: Article, source: Source | undefined) {
  const isSaved = useStore(library.saved.store, ({ entries }) => isKept(entries.get(article.id)));

  function toggle() {
    if (isSaved) void unsave(article.id);
    else if (source) void save({ article, source });
  }

  return { isSaved, toggle };
}

export function useFollowToggle({ id, title }: Pick<Topic, 'id' | 'title'>) {
  const isFollowed = useStore(library.followed.store, ({ entries }) => isKept(entries.get(id)));
  return { isFollowed, toggle: () => void (isFollowed ? unfollow(id) : follow(id, title)) };
}

/** Newest follow first. Undefined until they have been read from the device. */
export function useFollowedTopicIds(): string[] | undefined {
  return useStore(
    library.followed.store,
    useShallow(({ entries, isRestored }) =>
      isRestored ? keptIn(entries).map(({ id }) => id) : undefined,
    ),
  );
}

/** Moves a follow of `requestedId` to `topic`, when that is the one it was merged into. */
export function useFollowCarryOver(requestedId: string, topic: Topic | undefined): void {
  useEffect(() => {
    if (topic) void library.carryFollowOver(requestedId, topic);
  }, [requestedId, topic]);
}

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
