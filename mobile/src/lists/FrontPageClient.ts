import {
  pickBreaking,
  pickTopStories,
  type Article,
  type ChangeList,
  type FrontPage,
} from '@vrelo/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { validFrontPage } from '@/api/schemas';
import { deviceRecord } from '@/store/deviceRecord';
import { PolledDocument } from './PolledDocument';
import { onlyShown, sourceFilterOf, type SourceFilter } from './sourceFilter';

const savedPage = deviceRecord('frontPage', validFrontPage);

export type HiddenSources = Pick<StoreApi<{ hiddenSourceIds: string[] }>, 'getState' | 'subscribe'>;

interface FrontPageState {
  page: FrontPage | null;
  filter: SourceFilter | null;
  breaking: Article | null;
  topStories: Article[];
}

/**
 * The sources, and Home's banner and carousel. The page is large and changes with most ingestions,
 * so unasked it is downloaded only for an urgent change, and even then the carousel holds still.
 */
export class FrontPageClient {
  readonly store = createStore<FrontPageState>(() => ({
    page: null,
    filter: null,
    breaking: null,
    topStories: [],
  }));
  readonly document: PolledDocument<FrontPage>;

  private lastChangeList: ChangeList | null = null;
  private readonly removedIds = new Set<string>();
  private isRenewalDue = false;
  private isCarouselDue = false;

  constructor(
    fetch: () => Promise<FrontPage>,
    private readonly preferences: HiddenSources,
    private readonly isHomeAtTop: () => boolean,
  ) {
    this.document = new PolledDocument(fetch, (page) => this.receive(page));
    preferences.subscribe(() => this.updateFilter());
  }

  get shownArticles(): Article[] {
    const { breaking, topStories } = this.store.getState();
    return breaking ? [breaking, ...topStories] : topStories;
  }

  async restore(): Promise<void> {
    this.store.setState({ page: (await savedPage.read()).data ?? null });
    this.updateFilter();
  }

  /** The sources stay: without them, the rows that are saved next could not be shown offline. */
  async clearSavedCopy(): Promise<boolean> {
    return !this.page || savedPage.write({ ...this.page, candidates: [] });
  }

  /** The next read downloads the page, and may change the carousel. */
  expire(): void {
    this.isRenewalDue = true;
  }

  async readIfDue(): Promise<void> {
    const isUrgent = (this.lastChangeList?.frontPageUrgentAt ?? 0) > (this.page?.builtAt ?? 0);
    if (isUrgent || this.isRenewalDue) await this.document.read();
  }

  /** At the reader's request. A page that has not changed is only ranked afresh. */
  async renew(): Promise<void> {
    if (this.lastChangeList?.frontPageBuiltAt === this.page?.builtAt) this.showPicks();
    else this.expire();
    await this.readIfDue();
  }

  applyChangeList(changeList: ChangeList): void {
    this.lastChangeList = changeList;
    for (const { id, kind } of changeList.changes) if (kind === 'removed') this.removedIds.add(id);
    if (this.page?.candidates.some(this.isRemoved)) this.setPage(this.page);
    // A removed article must not stay on show, even at the price of a jump.
    if (this.shownArticles.some(this.isRemoved)) this.showPicks();
    if (!this.document.hasFailed.getState()) void this.readIfDue();
  }

  /** Only at the top: whatever came or went further up would shift the rows being read. */
  showWhatIsDue(): void {
    if (!this.isHomeAtTop()) return;
    if (this.isCarouselDue) this.showPicks();
    else this.store.setState({ breaking: this.pick().breaking });
  }

  private get page(): FrontPage | null {
    return this.store.getState().page;
  }

  private readonly isRemoved = ({ id }: Article) => this.removedIds.has(id);

  private receive(page: FrontPage): void {
    this.setPage(page);
    this.updateFilter();
    this.isCarouselDue ||= this.isRenewalDue;
    this.isRenewalDue = false;
    this.showWhatIsDue();
  }

  private setPage({ candidates, ...rest }: FrontPage): void {
    const page = { ...rest, candidates: candidates.filter((article) => !this.isRemoved(article)) };
    this.store.setState({ page });
    void savedPage.write(page);
  }

  private updateFilter(): void {
    const { page, filter: before } = this.store.getState();
    if (!page) return;
    const filter = sourceFilterOf(page.sources, this.preferences.getState().hiddenSourceIds);
    if (shallow(filter.shown, before?.shown) && shallow(filter.hidden, before?.hidden)) return;
    this.store.setState({ filter });
    this.showPicks();
  }

  private showPicks(): void {
    this.isCarouselDue = false;
    this.store.setState(this.pick());
  }

  private pick(): Pick<FrontPageState, 'breaking' | 'topStories'> {
    const candidates = onlyShown(this.page?.candidates ?? [], this.store.getState().filter);
    return {
      breaking: pickBreaking(candidates, Date.now())[0] ?? null,
      topStories: pickTopStories(candidates, Date.now()),
    };
  }
}
