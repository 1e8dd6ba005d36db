import { newestFirst, type Article, type ArticleCursor, type Change } from '@vrelo/core';
import { belongsTo, type ListKey } from './listKey';
import type { Page } from './newsServer';

export type PendingChange = Omit<Change, 'number'>;
export type PendingChanges = ReadonlyMap<string, PendingChange>;

/** What a list holds. The functions that take `asked` get the notices as of the request's start. */
export interface Contents {
  key: ListKey;
  /** Newest first. Hidden sources' rows are here too, so that unhiding one costs no read. */
  rows: readonly Article[];
  /** What the next page starts after. Null when there is none. */
  next: ArticleCursor | null;
  /**
   * The last word on each article that changed since it was read. A notice is kept even if it
   * concerns no row, because a page that left the server before the change may yet arrive.
   */
  pending: PendingChanges;
}

const idsOf = (items: readonly { id: string }[]) => new Set(items.map(({ id }) => id));

export function isGone({ key, pending }: Contents, id: string): boolean {
  const change = pending.get(id);
  return change !== undefined && (change.kind === 'removed' || !belongsTo(key, change));
}

/** Whether paging has passed this place, and so will never bring an article that appears there. */
export function isInLoadedRange({ next }: Contents, place: ArticleCursor): boolean {
  return next === null || newestFirst(place, next) <= 0;
}

function withoutGoneRows(contents: Contents): Contents {
  const rows = contents.rows.filter(({ id }) => !isGone(contents, id));
  return rows.length === contents.rows.length ? contents : { ...contents, rows };
}

/** An answer settles the notices that came before its request. A later one may be newer than it. */
function unsettled(
  pending: PendingChanges,
  asked: PendingChanges,
  answeredIds: Iterable<string>,
): PendingChanges {
  const remaining = new Map(pending);
  for (const id of answeredIds) {
    if (pending.get(id) === asked.get(id)) remaining.delete(id);
  }
  return remaining;
}

export function withChanges(contents: Contents, heard: readonly PendingChange[]): Contents {
  const pending = new Map(contents.pending);
  for (const change of heard) pending.set(change.id, change);
  return withoutGoneRows({ ...contents, pending });
}

/** Announces these articles as arrivals, and leaves the rows as they are. */
export function withArrivals(contents: Contents, articles: readonly Article[]): Contents {
  const unheard = articles.filter(({ id }) => !contents.pending.has(id));
  return withChanges(
    contents,
    unheard.map((article) => ({ ...article, kind: 'added' })),
  );
}

export function withFirstPage(contents: Contents, page: Page, asked: PendingChanges): Contents {
  const pending = unsettled(contents.pending, asked, asked.keys());
  return withoutGoneRows({ ...contents, rows: page.articles, next: page.next, pending });
}

export function withNextPage(contents: Contents, page: Page, asked: PendingChanges): Contents {
  const pending = unsettled(contents.pending, asked, idsOf(page.articles));
  const rows = [...contents.rows, ...page.articles];
  return withoutGoneRows({ ...contents, rows, next: page.next, pending });
}

/** A story's growth is not in the change list, but its newest article brings the count along. */
function withSourceCountOf(fresh: readonly Article[], row: Article): Article {
  const sibling = row.topicId && fresh.find(({ topicId }) => topicId === row.topicId);
  return sibling ? { ...row, sourceCount: sibling.sourceCount } : row;
}

/** Puts what was fetched by id in its place. An id that brought nothing no longer exists. */
export function withFetched(
  contents: Contents,
  answer: { ids: readonly string[]; articles: readonly Article[] },
  asked: PendingChanges,
): Contents {
  const awaited = new Set(answer.ids.filter((id) => contents.pending.has(id)));
  const fetched = answer.articles.filter(
    (article) =>
      awaited.has(article.id) &&
      belongsTo(contents.key, article) &&
      isInLoadedRange(contents, article),
  );
  const others = contents.rows
    .filter(({ id }) => !awaited.has(id))
    .map((row) => withSourceCountOf(fetched, row));
  return withoutGoneRows({
    ...contents,
    rows: [...fetched, ...others].sort(newestFirst),
    pending: unsettled(contents.pending, asked, awaited),
  });
}

/** Articles that belong among the rows and are not there yet. */
export function arrivalsOf(contents: Contents): PendingChange[] {
  const rowIds = idsOf(contents.rows);
  return [...contents.pending.values()].filter(
    (change) =>
      !rowIds.has(change.id) && !isGone(contents, change.id) && isInLoadedRange(contents, change),
  );
}

export function isOutdated({ pending }: Contents, id: string): boolean {
  return pending.get(id)?.kind === 'updated';
}
