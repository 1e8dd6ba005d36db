import { PAGE_SIZE, type Article, type ArticleCursor } from '@vrelo/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  arrivalsOf,
  isOutdated,
  withArrivals,
  withChanges,
  withFetched,
  withFirstPage,
  withNextPage,
  type PendingChange,
} from './contents';
import { JobQueue } from './JobQueue';
import type { ListKey } from './listKey';
import { initialListState, type ListState } from './listState';
import type { NewsServer } from './newsServer';
import { RequestSeries } from './RequestSeries';
import { onlyShown, type SourceFilter } from './sourceFilter';

/** Further pages that are read unasked, when hidden sources leave a page short. */
const MAX_REFILLS = 5;
const MAX_PENDING_CHANGES = 2000;

/** One list: decides what to ask the server, and when. `contents.ts` applies the answers. */
export class PagedList {
  readonly store: StoreApi<ListState>;
  /** Whether the reader is looking at this list. */
  isActive = false;
  isAtTop = true;

  private readonly jobs = new JobQueue<'load' | 'reload' | 'showNew' | 'fill'>();
  private readonly requests = new RequestSeries();
  /** How many rows the reader has asked to see, and how many more pages may be spent on that. */
  private wanted = { rows: 0, pages: 0 };

  constructor(
    readonly key: ListKey,
    private readonly server: NewsServer,
    private readonly getFilter: () => SourceFilter | null,
    private readonly onAnswer: () => void,
  ) {
    this.store = createStore(() => initialListState(key));
  }

  get state(): ListState {
    return this.store.getState();
  }

  showSavedCopy(rows: readonly Article[]): void {
    if (this.state.freshness === 'unchecked')
      this.store.setState({ rows, next: rows.at(-1) ?? null });
  }

  /** Reads what the list lacks. One that is up to date reads nothing. */
  async load(): Promise<void> {
    await this.run('load', async () => {
      let isAnswered = true;
      // A gap voids the request in flight, and the page is then asked for again.
      while (isAnswered && this.isFirstPageDue) isAnswered = await this.readFirstPage();
      return isAnswered;
    });
    // With nothing on screen there is nothing to move, so arrivals need not wait for a tap.
    if (this.state.freshness === 'live' && this.shownCount === 0 && this.hasArrivals)
      await this.showNew();
  }

  /** Like `load`, but repeats no failed request: on a slow network its answer may be on the way. */
  loadUnlessFailed(): void {
    if (!this.state.hasFailed && this.state.paging !== 'failed') void this.load();
  }

  reload(): Promise<void> {
    return this.run('reload', () => this.readFirstPage({ isAskedFor: true }));
  }

  showNew(): Promise<void> {
    return this.run('showNew', () => this.readChangedArticles());
  }

  async loadMore(): Promise<void> {
    if (this.state.paging === 'loading' || !this.state.next) return;
    this.wanted = { rows: this.shownCount + PAGE_SIZE, pages: 1 + MAX_REFILLS };
    this.store.setState({ paging: 'loading' });
    // The call may come from rendering the last page, whose job is too far along to be joined.
    await this.whenIdle();
    await this.fill();
  }

  whenIdle(): Promise<unknown> {
    return this.jobs.whenIdle();
  }

  applyChanges(changes: readonly PendingChange[]): void {
    if (this.state.pending.size > MAX_PENDING_CHANGES) this.markGap();
    if (changes.length > 0) this.store.setState(withChanges(this.state, changes));
  }

  /** Changes were missed, so only a fresh first page can be trusted. */
  markGap(): void {
    this.requests.ignoreAnswersInFlight();
    this.store.setState({ freshness: 'unchecked', pending: new Map() });
  }

  private shown<T extends { sourceId: string }>(items: readonly T[]): T[] {
    return onlyShown(items, this.getFilter());
  }

  private get shownCount(): number {
    return this.shown(this.state.rows).length;
  }

  private get hasArrivals(): boolean {
    return this.shown(arrivalsOf(this.state)).length > 0;
  }

  /** A list that is behind with no button to tap catches up once the reader is back at its top. */
  private get isFirstPageDue(): boolean {
    const { freshness } = this.state;
    return (
      freshness === 'unchecked' || (freshness === 'behind' && this.isAtTop && !this.hasArrivals)
    );
  }

  /** Where to read on, while the reader has fewer rows than asked for and more could be shown. */
  private get dueCursor(): ArticleCursor | null {
    const isShort = this.getFilter()?.shown.size && this.shownCount < this.wanted.rows;
    return isShort ? this.state.next : null;
  }

  /** Queues a read, and then the pages that it leaves wanted. */
  private async run(name: 'load' | 'reload' | 'showNew', read: () => Promise<boolean>) {
    await this.jobs.run(name, async () => this.store.setState({ hasFailed: !(await read()) }));
    if (!this.state.hasFailed) await this.fill();
  }

  /** Applies the answer to the state. False if the request failed or is overdue. */
  private send<T>(
    request: Promise<T>,
    apply: (answer: T, isLate: boolean) => Partial<ListState>,
  ): Promise<boolean> {
    return this.requests.send(request, (answer, isLate) => {
      this.store.setState({ ...apply(answer, isLate), hasFailed: false });
      this.onAnswer();
      if (isLate) void this.fill();
    });
  }

  private fill(): Promise<void> {
    return this.jobs.run('fill', async () =>
      this.store.setState({ paging: await this.readWantedPages() }),
    );
  }

  private async readWantedPages(): Promise<ListState['paging']> {
    while (this.dueCursor) {
      if (this.wanted.pages <= 0) return 'manual';
      this.store.setState({ paging: 'loading' });
      if (!(await this.readNextPage(this.dueCursor))) return 'failed';
    }
    // Hiding a source may leave the list short again.
    this.wanted.pages = MAX_REFILLS;
    return 'idle';
  }

  private readFirstPage({ isAskedFor = false } = {}): Promise<boolean> {
    const pendingAtRequest = this.state.pending;
    return this.send(this.server.fetchPage(this.key, null), (page, isLate) => {
      const mayMoveRows = this.isAtTop || this.shownCount === 0 || (isAskedFor && !isLate);
      if (!mayMoveRows) return { ...withArrivals(this.state, page.articles), freshness: 'behind' };
      this.wanted = { rows: PAGE_SIZE, pages: MAX_REFILLS };
      // Loading until the refills are done, or a page of hidden rows would flash as an empty list.
      return {
        ...withFirstPage(this.state, page, pendingAtRequest),
        freshness: 'live',
        paging: 'loading',
      };
    });
  }

  private readNextPage(after: ArticleCursor): Promise<boolean> {
    const pendingAtRequest = this.state.pending;
    return this.send(this.server.fetchPage(this.key, after), (page) => {
      if (this.state.next !== after) return {};
      this.wanted.pages--;
      return withNextPage(this.state, page, pendingAtRequest);
    });
  }

  /** Arrivals and outdated rows by id, unless the first page is cheaper or the only safe way. */
  private async readChangedArticles(): Promise<boolean> {
    const before = this.state;
    const outdated = before.rows.filter(({ id }) => isOutdated(before, id));
    const ids = this.shown([...arrivalsOf(before), ...outdated]).map(({ id }) => id);
    if (before.freshness !== 'live' || ids.length > PAGE_SIZE) {
      return this.readFirstPage({ isAskedFor: true });
    }
    if (ids.length === 0) return true;
    return this.send(this.server.fetchArticles(ids), (articles, isLate) =>
      // The reader has given up waiting and reads on, so the arrivals stay behind their button.
      isLate && !this.isAtTop ? {} : withFetched(this.state, { ids, articles }, before.pending),
    );
  }
}
