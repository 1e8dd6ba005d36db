import { newestFirst, type Article, type ArticleCursor, type Change } from '@vrelo/core';
import uniqBy from 'es-toolkit/compat/uniqBy';
import type { Page } from '@/api/articles';
import type { ChangeLog } from './changeLog';
import { belongsTo, type ListKey } from './listKey';

export type ListRead =
  | { kind: 'firstPage' }
  | { kind: 'nextPage'; after: ArticleCursor }
  | { kind: 'byId'; ids: string[] };

/** `asOf` is the change log's version at the request. */
export type Answer = ListRead & Page & { asOf: number };

/** What the server has answered for one list. The change log says what has happened since. */
export interface Contents {
  key: ListKey;
  /** Newest first. Hidden sources' rows are here too, so that unhiding one costs no read. */
  rows: readonly Article[];
  /** What the next page starts after. Null when there is none. */
  next: ArticleCursor | null;
  /** That of the first page. */
  asOf: number;
  /** That of each article that was read later. */
  asOfById: ReadonlyMap<string, number>;
  /** An answer that would have moved the rows while the reader was further down. */
  held: Answer | null;
}

/** Rows of unknown age: every logged change applies to them, and their first page is due. */
export function uncheckedContents(key: ListKey, rows: readonly Article[]): Contents {
  return { key, rows, next: rows.at(-1) ?? null, asOf: -1, asOfById: new Map(), held: null };
}

export function withAnswer(contents: Contents, answer: Answer): Contents {
  const { articles, next, asOf } = answer;
  if (answer.kind === 'firstPage')
    return { ...uncheckedContents(contents.key, articles), next, asOf };
  if (answer.kind === 'nextPage') {
    const ids = articles.map(({ id }) => id);
    const isNext = answer.after === contents.next;
    return isNext ? { ...withRows(contents, ids, articles, asOf), next } : contents;
  }
  const found = articles.filter(
    (article) => belongsTo(contents.key, article) && isInLoadedRange(contents, article),
  );
  return { ...withRows(contents, answer.ids, found, asOf), held: null };
}

/** An id without an article has left the list. */
function withRows(contents: Contents, ids: string[], articles: Article[], asOf: number): Contents {
  const others = contents.rows.filter(({ id }) => !ids.includes(id));
  return {
    ...contents,
    rows: [...others, ...articles].sort(newestFirst),
    asOfById: new Map([...contents.asOfById, ...ids.map((id) => [id, asOf] as const)]),
  };
}

/**
 * - `live`: the rows and the change log together account for every change.
 * - `unchecked`: the rows are a saved copy, or changes were missed. The first page is due.
 * - `behind`: that page came while the reader was further down, and is held.
 */
export function freshnessOf({ asOf, held }: Contents, { completeSince }: ChangeLog) {
  if (asOf >= completeSince) return 'live';
  return held?.kind === 'firstPage' && held.asOf >= completeSince ? 'behind' : 'unchecked';
}

/** No later page will bring an article that appears in this range. */
export function isInLoadedRange({ next }: Contents, place: ArticleCursor): boolean {
  return next === null || newestFirst(place, next) <= 0;
}

/** The latest change to an article, if the list's answers do not include it. */
export function pendingChangeOf(contents: Contents, log: ChangeLog, id: string): Change | null {
  const change = log.changes.get(id);
  return change && change.version > (contents.asOfById.get(id) ?? contents.asOf) ? change : null;
}

export function isDeparture(key: ListKey, change: Change | null): boolean {
  return change !== null && (change.kind === 'removed' || !belongsTo(key, change));
}

const pendingChangesOf = (contents: Contents, log: ChangeLog) =>
  [...log.changes.keys()].flatMap((id) => pendingChangeOf(contents, log, id) ?? []);

/** Without the rows that have been removed or have moved away. */
export function currentRowsOf(contents: Contents, log: ChangeLog): Article[] {
  const counts = new Map(
    pendingChangesOf(contents, log)
      .filter(({ kind, sourceCount = 1 }) => kind !== 'removed' && sourceCount > 1)
      .map(({ topicId, sourceCount }) => [topicId, sourceCount]),
  );
  return contents.rows
    .filter(({ id }) => !isDeparture(contents.key, pendingChangeOf(contents, log, id)))
    .map((row) => {
      // A topic's articles share one count. A first badge would move the rows, so it waits.
      const sourceCount = counts.get(row.topicId) ?? row.sourceCount;
      if (row.topicId === null || row.sourceCount === 1) return row;
      counts.set(row.topicId, sourceCount);
      return sourceCount === row.sourceCount ? row : { ...row, sourceCount };
    });
}

/** Articles that belong among the rows and are not there yet. */
export function arrivalsOf(contents: Contents, log: ChangeLog): (Article | Change)[] {
  const rowIds = new Set(contents.rows.map(({ id }) => id));
  const announced = [...pendingChangesOf(contents, log), ...(contents.held?.articles ?? [])];
  return uniqBy(announced, ({ id }) => id).filter(
    (arrival) =>
      !rowIds.has(arrival.id) &&
      isInLoadedRange(contents, arrival) &&
      !isDeparture(contents.key, pendingChangeOf(contents, log, arrival.id)),
  );
}
