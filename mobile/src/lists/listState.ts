import { arrivalsOf, type Contents } from './contents';
import type { ListKey } from './listKey';
import { onlyShown, type SourceFilter } from './sourceFilter';

export interface ListState extends Contents {
  /**
   * - `unchecked`: the rows are a saved copy, or changes were missed. The first page is due.
   * - `behind`: that page came while the reader was further down, so it waits for a tap.
   * - `live`: the rows and the pending changes together account for every change.
   */
  freshness: 'unchecked' | 'behind' | 'live';
  paging: 'idle' | 'loading' | 'failed' | 'manual';
  hasFailed: boolean;
  isRefreshing: boolean;
}

export interface ListSummary {
  status: 'loading' | 'ready' | 'empty' | 'allHidden' | 'unavailable';
  more: ListState['paging'] | 'end';
  newCount: number;
  isOffline: boolean;
  isRefreshing: boolean;
}

/** What every list shares. */
export interface SharedState {
  filter: SourceFilter | null;
  isOffline: boolean;
}

export const initialListState = (key: ListKey): ListState => ({
  key,
  rows: [],
  next: null,
  pending: new Map(),
  freshness: 'unchecked',
  paging: 'idle',
  hasFailed: false,
  isRefreshing: false,
});

function statusOf(list: ListState, { filter, isOffline }: SharedState): ListSummary['status'] {
  if (!filter) return isOffline || list.hasFailed ? 'unavailable' : 'loading';
  if (list.rows.some(({ sourceId }) => filter.shown.has(sourceId))) return 'ready';
  if (list.paging === 'loading' || (list.freshness === 'unchecked' && !list.hasFailed))
    return 'loading';
  if (list.rows.some(({ sourceId }) => filter.hidden.has(sourceId))) return 'allHidden';
  if (list.freshness === 'unchecked' || list.paging === 'failed') return 'unavailable';
  return list.paging === 'manual' ? 'ready' : 'empty';
}

export function summaryOf(list: ListState, shared: SharedState): ListSummary {
  const isChecked = list.freshness !== 'unchecked';
  return {
    status: statusOf(list, shared),
    more: isChecked && list.next === null ? 'end' : list.paging,
    newCount: isChecked ? onlyShown(arrivalsOf(list), shared.filter).length : 0,
    isOffline: list.hasFailed || shared.isOffline,
    isRefreshing: list.isRefreshing,
  };
}
