import { newestFirst, PAGE_SIZE, type Article } from '@vrelo/core';
import partition from 'es-toolkit/compat/partition';
import uniqBy from 'es-toolkit/compat/uniqBy';
import type { ChangeLog } from './changeLog';
import {
  arrivalsOf,
  currentRowsOf,
  freshnessOf,
  pendingChangeOf,
  withCurrentSources,
  type Arrival,
  type Contents,
  type ListRead,
  type LoggedArrival,
} from './contents';
import { isSearchList } from './listKey';
import type { Reading } from './reading';
import { canShowAnything, isOffHome, shownIn, type Filter } from './sources';

/** All that decides which cards a list shows. The functions here are pure. */
export interface ListView {
  contents: Contents;
  log: ChangeLog;
  filter: Filter | null;
}

export interface ListState extends ListView, Pick<Reading, 'wanted'> {
  matches: readonly LoggedArrival[];
}

export interface ListSummary {
  status: 'loading' | 'ready' | 'empty' | 'allHidden' | 'allOffHome' | 'unavailable';
  more: 'idle' | 'loading' | 'failed' | 'manual' | 'end';
  /** Events that have arrived and have no card yet. */
  newCount: number;
  isOffline: boolean;
}

export const shownRowsOf = ({ contents, log, filter }: ListView): Article[] =>
  shownIn(contents.key, currentRowsOf(contents, log), filter);

const firstOfEachEvent = <T extends Arrival>(reports: T[]) => uniqBy(reports, (it) => it.eventId);

/** Each event once, as its newest report from a shown source. */
export const cardsOf = (list: ListView): Article[] =>
  withCurrentSources(firstOfEachEvent(shownRowsOf(list)), list.contents, list.log);

/** The arrivals that will be cards once they are read: of events without a card, and of the rest. */
export function comingCardsOf(list: ListState): [newEvents: Arrival[], newerReports: Arrival[]] {
  const { contents, log, matches, filter } = list;
  const rows = shownRowsOf(list);
  const eventIds = new Set(rows.map(({ eventId }) => eventId));
  const arrivals = new Set(shownIn(contents.key, arrivalsOf(contents, log, matches), filter));
  const cards = firstOfEachEvent([...rows, ...arrivals].sort(newestFirst));
  return partition(
    cards.filter((card) => arrivals.has(card)),
    ({ eventId }) => !eventIds.has(eventId),
  );
}

/** The reader has less than they asked for, and more could be shown. */
export function isShort(list: ListState): boolean {
  if (!canShowAnything(list.contents.key, list.filter)) return false;
  const rows = shownRowsOf(list);
  return rows.length < list.wanted.rows || firstOfEachEvent(rows).length < list.wanted.cards;
}

/** Null for a list that lacks nothing. */
export function dueReadOf(list: ListState & Reading): ListRead | null {
  const { contents, log, asked, isAtTop, wanted } = list;
  const freshness = freshnessOf(contents, log);
  if (asked?.what === 'refresh' || freshness === 'unchecked') return { kind: 'firstPage' };

  const cards = cardsOf(list);
  const [newEvents, newerReports] = comingCardsOf(list);
  // With nothing on screen there is nothing to move, so arrivals need not wait for a tap.
  if (asked || (cards.length === 0 && newEvents.length > 0)) {
    const outdated = cards.filter(
      ({ id }) => pendingChangeOf(contents, log, id)?.kind === 'updated',
    );
    const ids = [...newEvents, ...newerReports, ...outdated].map(({ id }) => id);
    if (freshness === 'behind' || newEvents.length > PAGE_SIZE || mayLackMatches(list))
      return { kind: 'firstPage' };
    if (ids.length > 0) return { kind: 'byId', ids: ids.slice(0, PAGE_SIZE) };
  }
  // There is no button to tap, so the list catches up once the reader is back at its top.
  if (freshness === 'behind' && isAtTop && newEvents.length === 0) return { kind: 'firstPage' };

  const after = contents.next;
  return after && isShort(list) && wanted.pages > 0 ? { kind: 'nextPage', after } : null;
}

/** The server tells of a search's newest matches only, a page of them at most. */
function mayLackMatches({ contents: { key, asOf }, matches }: ListState): boolean {
  return isSearchList(key) && matches.filter(({ version }) => version > asOf).length >= PAGE_SIZE;
}

interface Faults {
  /** The list's own last read failed. */
  hasFailed: boolean;
  /** The device has no network, or a public document could not be read. */
  isOffline: boolean;
}

export function summaryOf(list: ListState, { hasFailed, isOffline }: Faults): ListSummary {
  const { contents, log, filter, wanted } = list;
  const isChecked = freshnessOf(contents, log) !== 'unchecked';

  function moreOf(): ListSummary['more'] {
    if (contents.next === null) return isChecked ? 'end' : 'idle';
    if (!isShort(list)) return 'idle';
    if (wanted.pages <= 0) return 'manual';
    return hasFailed ? 'failed' : 'loading';
  }
  const more = moreOf();

  function statusOf(): ListSummary['status'] {
    if (!filter) return isOffline || hasFailed ? 'unavailable' : 'loading';
    if (shownRowsOf(list).length > 0) return 'ready';
    if (more === 'loading' || (!isChecked && !hasFailed)) return 'loading';
    if (contents.rows.some(({ sourceId }) => filter.hidden.has(sourceId))) return 'allHidden';
    if (contents.rows.some((row) => isOffHome(contents.key, row, filter))) return 'allOffHome';
    if (!isChecked || more === 'failed') return 'unavailable';
    return more === 'manual' ? 'ready' : 'empty';
  }

  return {
    status: statusOf(),
    more,
    newCount: isChecked ? comingCardsOf(list)[0].length : 0,
    // A later page that fails says so at the list's end.
    isOffline: isOffline || (hasFailed && !(isChecked && more === 'failed')),
  };
}
