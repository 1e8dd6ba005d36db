import { PAGE_SIZE, type Article } from '@vrelo/core';
import { shallow } from 'zustand/vanilla/shallow';
import { validArticles } from '@/api/schemas';
import { deviceRecord, type DeviceRecord } from '@/store/deviceRecord';
import { isGone, isInLoadedRange } from './contents';
import type { ListState } from './listState';
import type { PagedList } from './PagedList';
import { onlyShown, type SourceFilter } from './sourceFilter';

const MAX_SAVED_ROWS = 200;

/** A list's copy on the device: the last 200 of Latest, or a category's first page. */
export class ListCache {
  private readonly record: DeviceRecord<Article[]>;
  private rows: Article[] = [];

  constructor(
    private readonly list: PagedList,
    private readonly getFilter: () => SourceFilter | null,
  ) {
    this.record = deviceRecord(`lists/${list.key}`, validArticles);
  }

  /** Hands the copy to the list, and from then on follows the list. */
  async restore(): Promise<void> {
    this.rows = (await this.record.read()).data ?? [];
    this.list.showSavedCopy(this.rows);
    this.list.store.subscribe((state, before) => {
      const hasLostRow = this.rows.some(({ id }) => isGone(state, id));
      if (hasLostRow || state.rows !== before.rows) this.save(state);
    });
  }

  clear(): Promise<boolean> {
    this.rows = [];
    return this.record.remove();
  }

  private save(state: ListState): void {
    const rows = this.trim(this.merge(state));
    if (shallow(rows, this.rows)) return;
    this.rows = rows;
    void this.record.write(rows);
  }

  /** A reload leaves the list one page long, so what was saved beyond that page stays. */
  private merge(state: ListState): Article[] {
    const saved = this.rows.filter(({ id }) => !isGone(state, id));
    if (state.freshness !== 'live') return saved;
    return [...state.rows, ...saved.filter((row) => !isInLoadedRange(state, row))];
  }

  /** A category's page is the one that the reader sees, however many hidden rows lie in it. */
  private trim(rows: Article[]): Article[] {
    const bounded = rows.slice(0, MAX_SAVED_ROWS);
    if (this.list.key === 'latest') return bounded;
    const lastOfPage = onlyShown(bounded, this.getFilter())[PAGE_SIZE - 1];
    return lastOfPage ? bounded.slice(0, bounded.indexOf(lastOfPage) + 1) : bounded;
  }
}
