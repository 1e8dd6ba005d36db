import type { Category, Change, ChangeList } from '@vrelo/core';
import * as z from 'zod';
import { validChanges } from '@/api/schemas';
import { onlyShown, type SourceFilter } from './sourceFilter';

/** One would light the dot. A few more keep it lit when an editor removes the newest. */
const KEPT_PER_SOURCE_AND_CATEGORY = 3;

export const unseenNewsSchema = z.object({
  /** The last change that was applied. Null on a first launch, when nothing counts as new yet. */
  latestChange: z.int().nullable(),
  /** What came to each category since the reader last looked at it, oldest first. */
  arrivals: validChanges,
});
export type UnseenNews = z.infer<typeof unseenNewsSchema>;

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

export function withChangeList(unseen: UnseenNews, list: ChangeList): UnseenNews {
  if (unseen.latestChange === list.latestChange) return unseen;
  const applied = unseen.latestChange ?? list.latestChange;
  const changes = list.changes.filter(({ number }) => number > applied);
  return { latestChange: list.latestChange, arrivals: changes.reduce(withChange, unseen.arrivals) };
}

export function withCategorySeen(unseen: UnseenNews, seen: Category | undefined): UnseenNews {
  const arrivals = unseen.arrivals.filter(({ category }) => category !== seen);
  return arrivals.length === unseen.arrivals.length ? unseen : { ...unseen, arrivals };
}

export function unseenCategoriesOf(unseen: UnseenNews, filter: SourceFilter | null): Set<Category> {
  return new Set(onlyShown(unseen.arrivals, filter).map(({ category }) => category));
}
