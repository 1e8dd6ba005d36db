import { PAGE_SIZE, type Article, type ArticleCursor } from '@vrelo/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { withDeadline } from '@/api/deadline';
import {
  arrivalsOf,
  isOutdated,
  withArrivals,
  withFetched,
  withFirstPage,
  withNextPage,
  withNotices,
  type Notice,
} from './contents';
import { JobQueue } from './JobQueue';
import type { ListKey } from './listKey';
import { blankList, type ListState } from './listState';
import type { NewsServer } from './newsServer';
import { onlyShown, type SourceFilter } from './sourceFilter';

const MAX_REFILLS = 5;
const MAX_NOTICES = 2000;

/** One list: decides what to ask the server, and when. `contents.ts` applies the answers. */
export class PagedList {
  readonly store: StoreApi<ListState>;
  /** Whether the reader is looking at this list. */
  isActive = false;
  isAtTop = true;

  private readonly jobs = new JobQueue<'load' | 'reload' | 'showNew' | 'fill'>();
  /** How many rows the reader has asked to see. */
  private wanted = 0;
  /** Rises with each first page that lands, so that an overdue one cannot undo a later one. */
  private edition = 0;

  constructor(
    readonly key: ListKey,
    private readonly server: NewsServer,
    private readonly getFilter: () => SourceFilter | null,
  ) {
    this.store = createStore(() => blankList(key));
  }

  get state(): ListState {
    return this.store.getState();
  }

  showSavedCopy(rows: readonly Article[]): void {
    if (this.edition === 0) this.store.setState({ rows, next: rows.at(-1) ?? null });
  }

  /** Reads what the list lacks. One that is up to date reads nothing. */
  async load(): Promise<void> {
    await this.jobs.run('load', async () => {
      if (this.state.sync === 'unchecked') await this.attempt(this.readFirstPage('unasked'));
      else if (this.state.hasFailed) this.store.setState({ hasFailed: false });
    });
    // With nothing on screen there is nothing to move, so arrivals need not wait for a tap.
    if (this.shownCount === 0 && this.shown(arrivalsOf(this.state)).length > 0) {
      await this.showNew();
    }
    if (this.state.paging !== 'manual') await this.fill();
  }

  async reload(): Promise<void> {
    await this.jobs.run('reload', () => this.attempt(this.readFirstPage('asked')));
    await this.fill();
  }

  async showNew(): Promise<void> {
    await this.jobs.run('showNew', () => this.attempt(this.readNews()));
    await this.fill();
  }

  loadMore(): Promise<void> {
    if (this.state.paging !== 'loading') this.wanted = this.shownCount + PAGE_SIZE;
    return this.fill(1 + MAX_REFILLS);
  }

  whenIdle(): Promise<unknown> {
    return this.jobs.whenIdle();
  }

  hear(notices: readonly Notice[]): void {
    if (this.state.notices.size > MAX_NOTICES) this.markGap();
    if (notices.length > 0) this.store.setState(withNotices(this.state, notices));
  }

  /** Changes were missed, so only a fresh first page can be trusted. */
  markGap(): void {
    this.store.setState({ sync: 'unchecked', notices: new Map() });
  }

  private shown<T extends { sourceId: string }>(items: readonly T[]): T[] {
    return onlyShown(items, this.getFilter());
  }

  private get shownCount(): number {
    return this.shown(this.state.rows).length;
  }

  /** Where to read on, while the reader has fewer rows than asked for and more could be shown. */
  private get dueCursor(): ArticleCursor | null {
    return this.getFilter()?.shown.size && this.shownCount < this.wanted ? this.state.next : null;
  }

  private async attempt(
    read: Promise<void>,
    onFailure: Partial<ListState> = { hasFailed: true },
  ): Promise<void> {
    try {
      await withDeadline(read, () => void this.fill());
    } catch {
      this.store.setState(onFailure);
    }
  }

  private fill(maxPages = MAX_REFILLS): Promise<void> {
    return this.jobs.run('fill', async () => {
      for (let pages = 0; this.dueCursor && pages < maxPages; pages++) {
        this.store.setState({ paging: 'loading' });
        await this.attempt(this.readNextPage(this.dueCursor), { paging: 'failed' });
        if (this.state.paging === 'failed') return;
      }
      this.store.setState({ paging: this.dueCursor ? 'manual' : 'idle' });
    });
  }

  private async readFirstPage(cause: 'asked' | 'unasked'): Promise<void> {
    const { edition, state: before } = this;
    const page = await this.server.fetchPage(this.key, null);
    if (edition !== this.edition) return;
    this.edition++;
    if (cause === 'unasked' && !this.isAtTop && this.shownCount > 0) {
      const contents = withArrivals(this.state, page.articles);
      this.store.setState({ ...contents, sync: 'behind', hasFailed: false });
    } else {
      this.wanted = PAGE_SIZE;
      const contents = withFirstPage(this.state, page, before.notices);
      this.store.setState({ ...contents, sync: 'live', hasFailed: false, paging: 'loading' });
    }
  }

  private async readNextPage(after: ArticleCursor): Promise<void> {
    const asked = this.state.notices;
    const page = await this.server.fetchPage(this.key, after);
    if (this.state.next === after) this.store.setState(withNextPage(this.state, page, asked));
  }

  /** Arrivals and outdated rows by id, unless the first page is cheaper or the only safe way. */
  private async readNews(): Promise<void> {
    const before = this.state;
    const outdated = before.rows.filter(({ id }) => isOutdated(before, id));
    const ids = this.shown([...arrivalsOf(before), ...outdated]).map(({ id }) => id);
    if (before.sync !== 'live' || ids.length > PAGE_SIZE) return this.readFirstPage('asked');
    if (ids.length === 0) return;
    const articles = await this.server.fetchArticles(ids);
    const contents = withFetched(this.state, { ids, articles }, before.notices);
    this.store.setState({ ...contents, hasFailed: false });
  }
}
