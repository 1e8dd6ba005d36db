import { PAGE_SIZE, type Article } from '@vrelo/core';
import type { ChangeLog } from './changeLog';
import {
  arrivalsOf,
  currentRowsOf,
  freshnessOf,
  pendingChangeOf,
  type Contents,
  type ListRead,
} from './contents';
import { onlyShown, type SourceFilter } from './sources';

/** Where the reader is in a list, and what they have asked of it. */
export interface Reading {
  isAtTop: boolean;
  /** Set while the reader waits for it. */
  asked: 'refresh' | 'newStories' | null;
  /** How many rows the reader has asked to see, and how many more pages may be spent on that. */
  wanted: { rows: number; pages: number };
}

/** All that decides what a list shows and what it reads next. The functions here are pure. */
export interface ListState extends Pick<Reading, 'wanted'> {
  contents: Contents;
  log: ChangeLog;
  filter: SourceFilter | null;
}

export interface ListSummary {
  status: 'loading' | 'ready' | 'empty' | 'allHidden' | 'unavailable';
  more: 'idle' | 'loading' | 'failed' | 'manual' | 'end';
  newCount: number;
  isOffline: boolean;
}

export const shownRowsOf = ({ contents, log, filter }: Omit<ListState, 'wanted'>): Article[] =>
  onlyShown(currentRowsOf(contents, log), filter);

const shownArrivalsOf = ({ contents, log, filter }: ListState) =>
  onlyShown(arrivalsOf(contents, log), filter);

/** The reader has fewer rows than they asked for, and more could be shown. */
export function isShort(list: ListState): boolean {
  return Boolean(list.filter?.shown.size) && shownRowsOf(list).length < list.wanted.rows;
}

/** Null for a list that lacks nothing. */
export function dueReadOf(list: ListState & Reading): ListRead | null {
  const { contents, log, asked, isAtTop, wanted } = list;
  const freshness = freshnessOf(contents, log);
  if (asked === 'refresh' || freshness === 'unchecked') return { kind: 'firstPage' };

  const rows = shownRowsOf(list);
  const arrivals = shownArrivalsOf(list);
  // With nothing on screen there is nothing to move, so arrivals need not wait for a tap.
  if (asked === 'newStories' || (rows.length === 0 && arrivals.length > 0)) {
    const outdated = rows.filter(
      ({ id }) => pendingChangeOf(contents, log, id)?.kind === 'updated',
    );
    const ids = [...arrivals, ...outdated].map(({ id }) => id);
    if (freshness === 'behind' || ids.length > PAGE_SIZE) return { kind: 'firstPage' };
    if (ids.length > 0) return { kind: 'byId', ids };
  }
  // There is no button to tap, so the list catches up once the reader is back at its top.
  if (freshness === 'behind' && isAtTop && arrivals.length === 0) return { kind: 'firstPage' };

  const after = contents.next;
  return after && isShort(list) && wanted.pages > 0 ? { kind: 'nextPage', after } : null;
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
    if (!isChecked || more === 'failed') return 'unavailable';
    return more === 'manual' ? 'ready' : 'empty';
  }

  return {
    status: statusOf(),
    more,
    newCount: isChecked ? shownArrivalsOf(list).length : 0,
    // A later page that fails says so at the list's end.
    isOffline: isOffline || (hasFailed && !(isChecked && more === 'failed')),
  };
}
