import type { Category, Change, ChangeList } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { validChanges } from '@/api/schemas';
import { deviceRecord, keepOnDevice } from '@/store/deviceRecord';
import { categoryList, type ListKey } from './listKey';
import { onlyShown, type SourceFilter } from './sources';

/** One would light the dot. A few more keep it lit when an editor removes the newest. */
const KEPT_PER_SOURCE_AND_CATEGORY = 3;

const unseenNewsSchema = z.object({
  /** The last change that was applied. Null on a first launch, when nothing counts as new yet. */
  latestChange: z.int().nullable(),
  /** What came to each category since the reader last looked at it, oldest first. */
  arrivals: validChanges,
});
type UnseenNews = z.infer<typeof unseenNewsSchema>;

export const useUnseenNews = create<UnseenNews>(() => ({ latestChange: null, arrivals: [] }));

export function restoreUnseenNews(): Promise<void> {
  return keepOnDevice(useUnseenNews, deviceRecord('unseenNews', unseenNewsSchema));
}

function withChange(arrivals: Change[], change: Change): Change[] {
  const others = arrivals.filter(({ id }) => id !== change.id);
  const isUnseen = change.kind === 'added' || others.length < arrivals.length;
  if (change.kind === 'removed' || !isUnseen) return others;
  const alike = others.filter(
    ({ sourceId, category }) => sourceId === change.sourceId && category === change.category,
  );
  const oldest = alike.at(-KEPT_PER_SOURCE_AND_CATEGORY);
  return [...others.filter((arrival) => arrival !== oldest), change];
}

export function noteArrivals({ changes, latestChange }: ChangeList): void {
  const unseen = useUnseenNews.getState();
  if (unseen.latestChange === latestChange) return;
  const fresh = changes.filter(({ number }) => number > (unseen.latestChange ?? latestChange));
  useUnseenNews.setState({ latestChange, arrivals: fresh.reduce(withChange, unseen.arrivals) });
}

export function markSeen(key: ListKey): void {
  const before = useUnseenNews.getState().arrivals;
  const arrivals = before.filter(({ category }) => categoryList(category) !== key);
  if (arrivals.length < before.length) useUnseenNews.setState({ arrivals });
}

export function unseenCategoriesOf(unseen: UnseenNews, filter: SourceFilter | null): Set<Category> {
  return new Set(onlyShown(unseen.arrivals, filter).map(({ category }) => category));
}
