import { MINUTE, type Article, type ChangeList, type FrontPage } from '@vrelo/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { validFrontPage } from '@/api/schemas';
import { deviceRecord, keepOnDevice } from '@/store/deviceRecord';
import { isOutdated } from './contents';
import { freshChanges } from './freshChanges';
import { Highlights } from './Highlights';
import { categoryOfList, LIST_KEYS, type ListKey } from './listKey';
import type { Surroundings } from './listState';
import type { NewsServer } from './newsServer';
import { PagedList } from './PagedList';
import { SavedList } from './SavedList';
import { sourceFilterOf } from './sourceFilter';
import { unseenNewsSchema, withCategorySeen, withChangeList, type UnseenNews } from './unseenNews';
import { WatchedDocument } from './WatchedDocument';

const CHECK_INTERVAL = MINUTE;

const savedFrontPage = deviceRecord('frontPage', validFrontPage);

interface DeskState extends Surroundings {
  frontPage: FrontPage | null;
}

type HiddenSources = Pick<StoreApi<{ hiddenSourceIds: string[] }>, 'getState' | 'subscribe'>;

/** Keeps the lists, Home's highlights and the chips' dots in step with the server. */
export class NewsDesk {
  readonly store = createStore<DeskState>(() => ({
    frontPage: null,
    filter: null,
    isOffline: false,
  }));
  readonly unseen = createStore<UnseenNews>(() => ({ latestChange: null, arrivals: [] }));
  readonly highlights = new Highlights(this.store.getState);

  private readonly lists = new Map<ListKey, PagedList>();
  private readonly savedLists: SavedList[];
  private readonly frontPage: WatchedDocument<FrontPage>;
  private readonly changeList: WatchedDocument<ChangeList>;
  private heard: ChangeList | null = null;
  private checkedAt = -Infinity;
  private isConnected = true;
  /** Set at launch, after a gap and on the reader's request: the carousel may then change. */
  private wantsNewCarousel = true;

  constructor(
    private readonly server: NewsServer,
    private readonly preferences: HiddenSources,
  ) {
    this.savedLists = LIST_KEYS.map((key) => new SavedList(this.list(key), this.getFilter));
    this.frontPage = new WatchedDocument(
      () => server.fetchFrontPage(),
      (page) => this.takeFrontPage(page),
    );
    this.changeList = new WatchedDocument(
      () => server.fetchChangeList(),
      (list) => this.takeChangeList(list),
    );
    this.frontPage.hasFailed.subscribe(() => this.updateOffline());
    this.changeList.hasFailed.subscribe(() => this.updateOffline());
    preferences.subscribe(() => this.updateFilter());
  }

  list(key: ListKey): PagedList {
    const list = this.lists.get(key) ?? new PagedList(key, this.server, this.getFilter);
    this.lists.set(key, list);
    return list;
  }

  /** Shows what the device holds, without the network. Call it once, before all else. */
  async restore(): Promise<void> {
    const [frontPage] = await Promise.all([
      savedFrontPage.read(),
      keepOnDevice(this.unseen, deviceRecord('unseenNews', unseenNewsSchema)),
      ...this.savedLists.map((saved) => saved.restore()),
    ]);
    this.store.setState({ frontPage });
    this.updateFilter();
  }

  /** Checks for news once a minute, until the returned function is called. */
  watch(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    // The distance, not the difference, so that setting the clock back does not stop the checks.
    const wait = () => CHECK_INTERVAL - Math.abs(Date.now() - this.checkedAt);
    const tick = () => {
      if (wait() <= 0) void this.check();
      timer = setTimeout(tick, wait());
    };
    tick();
    return () => clearTimeout(timer);
  }

  /** The reader looks at this list, until the returned function is called. */
  visit(key: ListKey): () => void {
    const list = this.list(key);
    list.isActive = true;
    this.attendTo(list);
    return () => {
      list.isActive = false;
    };
  }

  /** Loads first pages ahead of a visit, after the list on screen has had the network. */
  async prefetch(keys: readonly ListKey[]): Promise<void> {
    await Promise.all([...this.lists.values()].map((list) => list.whenIdle()));
    if (this.store.getState().isOffline) return;
    const unchecked = keys
      .map((key) => this.list(key))
      .filter((list) => list.state.sync === 'unchecked');
    await Promise.all(unchecked.map((list) => list.load()));
  }

  setAtTop(key: ListKey, isAtTop: boolean): void {
    if (this.list(key).isAtTop === isAtTop) return;
    this.list(key).isAtTop = isAtTop;
    this.renewBanner();
  }

  setConnected(isConnected: boolean): void {
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    this.updateOffline();
  }

  /** After a failure, tries again without waiting for the next check. */
  recover(): void {
    if (this.store.getState().isOffline) void this.check();
    else this.attendToActiveLists();
  }

  async refresh(key: ListKey): Promise<void> {
    const list = this.list(key);
    list.store.setState({ isRefreshing: true });
    await Promise.all([list.reload(), this.check().then(() => this.renewHome(key))]);
    list.store.setState({ isRefreshing: false });
  }

  async showNew(key: ListKey): Promise<void> {
    await Promise.all([this.list(key).showNew(), this.renewHome(key)]);
  }

  /** The device's best copy of an article, and whether it is known to be up to date. */
  find(id: string): { article: Article; isCurrent: boolean } | undefined {
    const copiesIn = (articles: readonly Article[], isCurrent: boolean) =>
      articles.filter((article) => article.id === id).map((article) => ({ article, isCurrent }));
    const copies = [...this.lists.values()]
      .flatMap(({ state }) => copiesIn(state.rows, state.sync === 'live' && !isOutdated(state, id)))
      .concat(copiesIn(this.highlights.onShow, false));
    return copies.find(({ isCurrent }) => isCurrent) ?? copies[0];
  }

  /** Deletes the saved articles of the lists and front page. False if the device refused. */
  async clearSavedCopies(): Promise<boolean> {
    const { frontPage } = this.store.getState();
    const cleared = await Promise.all([
      // Without the sources, the rows that are saved from now on could not be shown offline.
      !frontPage || savedFrontPage.write({ ...frontPage, candidates: [] }),
      ...this.savedLists.map((saved) => saved.clear()),
    ]);
    return cleared.every(Boolean);
  }

  private readonly getFilter = () => this.store.getState().filter;

  private async check(): Promise<void> {
    this.checkedAt = Date.now();
    this.renewBanner();
    await Promise.all([this.changeList.read(), this.readFrontPageIfDue()]);
  }

  private async readFrontPageIfDue(): Promise<void> {
    const builtAt = this.store.getState().frontPage?.builtAt ?? 0;
    const isUrgent = (this.heard?.frontPageUrgentAt ?? 0) > builtAt;
    if (isUrgent || this.wantsNewCarousel) await this.frontPage.read();
  }

  private async renewHome(key: ListKey): Promise<void> {
    if (key !== 'latest' || this.changeList.hasFailed.getState()) return;
    if (this.heard?.frontPageBuiltAt === this.store.getState().frontPage?.builtAt) {
      this.highlights.renewAll();
    } else {
      this.wantsNewCarousel = true;
      await this.frontPage.read();
    }
  }

  private takeFrontPage(frontPage: FrontPage): void {
    this.store.setState({ frontPage });
    void savedFrontPage.write(frontPage);
    this.updateFilter();
    if (this.wantsNewCarousel) this.highlights.renewAll();
    else this.renewBanner();
    this.wantsNewCarousel = false;
  }

  private takeChangeList(changeList: ChangeList): void {
    const { notices, hasGap } = freshChanges(changeList, this.heard);
    this.heard = changeList;
    this.wantsNewCarousel ||= hasGap;
    for (const list of this.lists.values()) {
      if (hasGap) list.markGap();
      list.hear(notices);
    }
    this.highlights.hear(notices);
    this.unseen.setState((unseen) => withChangeList(unseen, changeList));
    this.attendToActiveLists();
    void this.readFrontPageIfDue();
  }

  private attendToActiveLists(): void {
    for (const list of this.lists.values()) if (list.isActive) this.attendTo(list);
  }

  private attendTo(list: PagedList): void {
    this.unseen.setState((unseen) => withCategorySeen(unseen, categoryOfList(list.key)));
    void list.load();
  }

  /** A banner that came or went further up would shift the rows that are being read. */
  private renewBanner(): void {
    if (this.list('latest').isAtTop) this.highlights.renewBanner();
  }

  private updateFilter(): void {
    const { frontPage, filter: before } = this.store.getState();
    if (!frontPage) return;
    const filter = sourceFilterOf(frontPage.sources, this.preferences.getState().hiddenSourceIds);
    if (shallow(filter.shown, before?.shown) && shallow(filter.hidden, before?.hidden)) return;
    this.store.setState({ filter });
    this.highlights.renewAll();
    this.attendToActiveLists();
  }

  private updateOffline(): void {
    const hasFailed = this.frontPage.hasFailed.getState() || this.changeList.hasFailed.getState();
    this.store.setState({ isOffline: hasFailed || !this.isConnected });
  }
}
