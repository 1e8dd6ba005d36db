import { newestFirst, type Article, type ArticleCursor, type Change } from '@vrelo/core';
import uniqBy from 'es-toolkit/compat/uniqBy';
import { shallow } from 'zustand/vanilla/shallow';
import type { Page } from '@/api/articles';
import type { ChangeLog } from './changeLog';
import { isInScope, isSearchList, type ListKey } from './listKey';

export type ListRead =
  | { kind: 'firstPage' }
  | { kind: 'nextPage'; after: ArticleCursor }
  | { kind: 'byId'; ids: string[] };

/** `asOf` is the change log's version at the request. */
export type Answer = ListRead & Page & { asOf: number };

/** What is known of an article before it is read. */
export type Arrival = Pick<Change, 'id' | 'eventId' | 'sourceId' | 'publishedAt'> & Partial<Change>;

/** `version` is the change log's when the server told of it. */
export type LoggedArrival = Arrival & { version: number };

/** A list as the device keeps it. */
export interface Copy {
  /** Newest first. Every report and hidden sources' rows are here, so that they cost no read. */
  rows: readonly Article[];
  /** Just above each of these places lie articles that were never downloaded. */
  gaps: readonly ArticleCursor[];
}

/** What the server has answered for one list. The change log says what has happened since. */
export interface Contents extends Copy {
  key: ListKey;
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
export function uncheckedContents(key: ListKey, { rows, gaps }: Copy): Contents {
  return { key, rows, gaps, next: rows.at(-1) ?? null, asOf: -1, asOfById: new Map(), held: null };
}

export function withAnswer(contents: Contents, answer: Answer): Contents {
  const { articles, next, asOf } = answer;
  if (answer.kind === 'firstPage')
    return { ...uncheckedContents(contents.key, { rows: articles, gaps: [] }), next, asOf };
  if (answer.kind === 'nextPage') {
    const ids = articles.map(({ id }) => id);
    const isNext = answer.after === contents.next;
    return isNext ? { ...withRows(contents, ids, articles, asOf), next } : contents;
  }
  const found = articles.filter(
    (article) => isInScope(contents.key, article) && isInLoadedRange(contents, article),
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

/** The list's answers may not include what was told of this article. */
const isPending = (contents: Contents, id: string, version: number) =>
  version > (contents.asOfById.get(id) ?? contents.asOf);

/** The latest change to an article, if it is pending. */
export function pendingChangeOf(contents: Contents, log: ChangeLog, id: string): Change | null {
  const change = log.changes.get(id);
  return change && isPending(contents, id, change.version) ? change : null;
}

export function isDeparture(key: ListKey, change: Change | null): boolean {
  return change !== null && (change.kind === 'removed' || !isInScope(key, change));
}

/** Without the rows that have been removed or have moved away. */
export function currentRowsOf(contents: Contents, log: ChangeLog): Article[] {
  const { key, rows } = contents;
  return rows.filter(({ id }) => !isDeparture(key, pendingChangeOf(contents, log, id)));
}

/** With each row in the event and category that it has since joined, which can move cards. */
export function withCurrentEvents(contents: Contents, log: ChangeLog): Contents {
  const rows = contents.rows.map((row) => {
    const { eventId, eventSourceIds, category } = pendingChangeOf(contents, log, row.id) ?? row;
    const isSame = eventId === row.eventId && category === row.category;
    return isSame ? row : { ...row, eventId, eventSourceIds, category };
  });
  return shallow(rows, contents.rows) ? contents : { ...contents, rows };
}

/** With all the sources of each card's event, as the log last heard of them. */
export function withCurrentSources(cards: Article[], contents: Contents, log: ChangeLog) {
  const latest = new Map([...log.changes.values()].map((change) => [change.eventId, change]));
  return cards.map((card) => {
    const change = latest.get(card.eventId);
    if (!change || change.version < log.completeSince) return card;
    // The card may know of a report that the log has yet to hear of.
    const mayHaveLost = change.kind !== 'added' && isPending(contents, card.id, change.version);
    const known = mayHaveLost ? [] : card.eventSourceIds;
    const eventSourceIds = [...new Set([...change.eventSourceIds, ...known])];
    return shallow(eventSourceIds, card.eventSourceIds) ? card : { ...card, eventSourceIds };
  });
}

/** Articles that belong among the rows and are not there yet. A search knows them as `matches`. */
export function arrivalsOf(
  contents: Contents,
  log: ChangeLog,
  matches: readonly LoggedArrival[],
): Arrival[] {
  const { key, rows, held } = contents;
  const rowIds = new Set(rows.map(({ id }) => id));
  const told = isSearchList(key) ? matches : [...log.changes.values()];
  const pending = told.filter(({ id, version }) => isPending(contents, id, version));
  return uniqBy([...pending, ...(held?.articles ?? [])], ({ id }) => id)
    .filter((arrival) => !rowIds.has(arrival.id) && isInLoadedRange(contents, arrival))
    .flatMap((arrival) => {
      const change = pendingChangeOf(contents, log, arrival.id);
      return isDeparture(key, change) ? [] : (change ?? arrival);
    });
}
