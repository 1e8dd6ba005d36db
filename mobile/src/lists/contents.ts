import { newestFirst, type Article, type ArticleCursor, type Change } from '@vrelo/core';
import { belongsTo, type ListKey } from './listKey';
import type { Page } from './newsServer';

export type PendingChange = Omit<Change, 'number'>;
export type PendingChanges = ReadonlyMap<string, PendingChange>;

/** What a list holds. The functions here are pure, and apply an answer or a change to it. */
export interface Contents {
  key: ListKey;
  /** Newest first. Hidden sources' rows are here too, so that unhiding one costs no read. */
  rows: readonly Article[];
  /** What the next page starts after. Null when there is none. */
  next: ArticleCursor | null;
  /**
   * The latest change to each article since it was read. A change is kept even if it concerns no
   * row, because a page that left the server before it may yet arrive.
   */
  pending: PendingChanges;
}

const idsOf = (items: readonly { id: string }[]) => new Set(items.map(({ id }) => id));

export function isGone({ key, pending }: Contents, id: string): boolean {
  const change = pending.get(id);
  return change !== undefined && (change.kind === 'removed' || !belongsTo(key, change));
}

/** No later page will bring an article that appears in this range. */
export function isInLoadedRange({ next }: Contents, place: ArticleCursor): boolean {
  return next === null || newestFirst(place, next) <= 0;
}

function withoutGoneRows(contents: Contents): Contents {
  const rows = contents.rows.filter(({ id }) => !isGone(contents, id));
  return rows.length === contents.rows.length ? contents : { ...contents, rows };
}

/** An answer includes the changes that were known at its request, but maybe not a later one. */
function stillPending(
  pending: PendingChanges,
  pendingAtRequest: PendingChanges,
  answeredIds: Iterable<string>,
): PendingChanges {
  const remaining = new Map(pending);
  for (const id of answeredIds) {
    if (pending.get(id) === pendingAtRequest.get(id)) remaining.delete(id);
  }
  return remaining;
}

/** A topic's articles share one source count, so news of any of them updates the others. */
function withSourceCountFrom(
  news: readonly Pick<Change, 'topicId' | 'sourceCount'>[],
  row: Article,
): Article {
  const ofTopic = news.filter(({ topicId }) => topicId !== null && topicId === row.topicId);
  const sourceCount = ofTopic.at(-1)?.sourceCount ?? row.sourceCount;
  return sourceCount === row.sourceCount ? row : { ...row, sourceCount };
}

/** Changes only badges that stay on their cards, since one that came or went would move the rows. */
function withBadgesUpdated(rows: readonly Article[], changes: readonly PendingChange[]) {
  const news = changes.filter(({ kind, sourceCount = 1 }) => kind !== 'removed' && sourceCount > 1);
  const updated = rows.map((row) => (row.sourceCount > 1 ? withSourceCountFrom(news, row) : row));
  return updated.some((row, index) => row !== rows[index]) ? updated : rows;
}

export function withChanges(contents: Contents, changes: readonly PendingChange[]): Contents {
  const pending = new Map(contents.pending);
  for (const change of changes) pending.set(change.id, change);
  return withoutGoneRows({ ...contents, rows: withBadgesUpdated(contents.rows, changes), pending });
}

/** Announces these articles as arrivals, and leaves the rows as they are. */
export function withArrivals(contents: Contents, articles: readonly Article[]): Contents {
  const unknown = articles.filter(({ id }) => !contents.pending.has(id));
  return withChanges(
    contents,
    unknown.map((article) => ({ ...article, kind: 'added' })),
  );
}

export function withFirstPage(
  contents: Contents,
  page: Page,
  pendingAtRequest: PendingChanges,
): Contents {
  const pending = stillPending(contents.pending, pendingAtRequest, pendingAtRequest.keys());
  return withoutGoneRows({ ...contents, rows: page.articles, next: page.next, pending });
}

export function withNextPage(
  contents: Contents,
  page: Page,
  pendingAtRequest: PendingChanges,
): Contents {
  const pending = stillPending(contents.pending, pendingAtRequest, idsOf(page.articles));
  const rows = [...contents.rows, ...page.articles];
  return withoutGoneRows({ ...contents, rows, next: page.next, pending });
}

/** Puts what was fetched by id in its place. An id that brought nothing no longer exists. */
export function withFetched(
  contents: Contents,
  answer: { ids: readonly string[]; articles: readonly Article[] },
  pendingAtRequest: PendingChanges,
): Contents {
  const changedIds = new Set(answer.ids.filter((id) => contents.pending.has(id)));
  const fetched = answer.articles.filter(
    (article) =>
      changedIds.has(article.id) &&
      belongsTo(contents.key, article) &&
      isInLoadedRange(contents, article),
  );
  const others = contents.rows
    .filter(({ id }) => !changedIds.has(id))
    .map((row) => withSourceCountFrom(fetched, row));
  return withoutGoneRows({
    ...contents,
    rows: [...fetched, ...others].sort(newestFirst),
    pending: stillPending(contents.pending, pendingAtRequest, changedIds),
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
