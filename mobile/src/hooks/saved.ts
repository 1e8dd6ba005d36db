import {
  MINUTE,
  openSave,
  type Article,
  type OpenedSave,
  type Source,
  type Topic,
} from '@vrelo/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { isKept, keptIn, outboxIn, type Entries } from '@/saved/entry';
import type { Collection } from '@/saved/Collection';
import { follow, save, unfollow, unsave } from '@/saved/actions';
import { checkMergedFollows, saved } from '@/saved/saved';
import type { SyncProgress } from '@/saved/sync';
import { useAccount } from '@/store/account';

function useKept<Content>(collection: Collection<Content>) {
  const { entries, ...state } = useStore(collection.store);
  useEffect(() => void collection.restore(), [collection]);
  return { ...state, kept: useMemo(() => keptIn(entries), [entries]) };
}

/** Newest first. Until an account has been read, no saves does not mean that it has none. */
export function useSaved() {
  const [saves, follows] = [useKept(saved.saves), useKept(saved.follows)];
  const { account, isKnown } = useAccount();
  const { problem, isRunning } = useStore(saved.progress);
  const isUnread = saves.kept.length === 0 && (!isKnown || (account !== null && !saves.hasPulled));
  const lists = { saves: saves.kept, follows: follows.kept };

  if (!saves.isRestored || !follows.isRestored) return { ...lists, status: 'loading' } as const;
  if (!isUnread) return { ...lists, status: 'ready' } as const;
  return { ...lists, status: problem && !isRunning ? 'unavailable' : 'loading' } as const;
}

export function useSave(id: string): OpenedSave | undefined {
  // A link can open a saved article before the launch has got round to reading the saves.
  useEffect(() => void saved.restore(), []);
  const content = useStore(saved.saves.store, ({ entries }) => entries.get(id)?.content);
  return useMemo(() => (content ? openSave(content) : undefined), [content]);
}

/** `source` is stored with the save. An article whose source is unknown is shown nowhere. */
export function useSaveToggle(article: Article, source: Source | undefined) {
  const isSaved = useStore(saved.saves.store, ({ entries }) => isKept(entries.get(article.id)));

  function toggle() {
    if (isSaved) void unsave(article.id);
    else if (source) void save(article, source);
  }

  return { isSaved, toggle };
}

export function useFollowToggle({ id, title }: Pick<Topic, 'id' | 'title'>) {
  const isFollowed = useStore(saved.follows.store, ({ entries }) => isKept(entries.get(id)));
  // Topics merge by themselves, so one that the reader follows may have become this one.
  useEffect(() => checkMergedFollows(MINUTE), [id]);
  return { isFollowed, toggle: () => void (isFollowed ? unfollow(id) : follow(id, title)) };
}

/** Keeps a follow of `requestedId` in step with its topic, which may be retitled or merged. */
export function useFollowUpdate(requestedId: string, topic: Topic | undefined): void {
  useEffect(() => {
    if (topic) void saved.updateFollow(requestedId, topic);
  }, [requestedId, topic]);
}

const outboxSize = ({ entries }: { entries: Entries<unknown> }) => outboxIn(entries).length;

/** `waitingCount` changes are only on this device. */
export function useSyncStatus(): SyncProgress & { waitingCount: number } {
  const waitingCount =
    useStore(saved.saves.store, outboxSize) + useStore(saved.follows.store, outboxSize);
  return { ...useStore(saved.progress), waitingCount };
}

export const syncNow = () => void saved.sync();
