import { MINUTE, type ChangeList } from '@vrelo/core';
import { createStore } from 'zustand/vanilla';
import { deviceRecord, keepOnDevice } from '@/store/deviceRecord';
import { findCopy, type Copy } from './findCopy';
import { freshChanges } from './freshChanges';
import { FrontPageClient, type HiddenSources } from './FrontPageClient';
import { ListCache } from './ListCache';
import { CACHED_LIST_KEYS, categoryOfList, topicOfList, type ListKey } from './listKey';
import type { NewsServer } from './newsServer';
import { PagedList } from './PagedList';
import { PolledDocument } from './PolledDocument';
import { unseenNewsSchema, withCategorySeen, withChangeList, type UnseenNews } from './unseenNews';

const CHECK_INTERVAL = MINUTE;
/** A reader who has been away this long expects other top stories. */
const LONG_ABSENCE = 30 * MINUTE;
const KEPT_TOPICS = 20;

/** Keeps the lists, the front page and the chips' dots in step with the server's change list. */
export class NewsClient {
  readonly frontPage: FrontPageClient;
  readonly unseen = createStore<UnseenNews>(() => ({ latestChange: null, arrivals: [] }));
  readonly isOffline = createStore(() => false);

  private readonly lists = new Map<ListKey, PagedList>();
  private readonly caches: ListCache[];
  private readonly changeList: PolledDocument<ChangeList>;
  private lastChangeList: ChangeList | null = null;
  private checkedAt = -Infinity;
  private isConnected = true;

  constructor(
    private readonly server: NewsServer,
    preferences: HiddenSources,
  ) {
    const isHomeAtTop = () => this.list('latest').isAtTop;
    this.frontPage = new FrontPageClient(server.fetchFrontPage, preferences, isHomeAtTop);
    this.changeList = new PolledDocument(server.fetchChangeList, (list) =>
      this.applyChangeList(list),
    );
    this.caches = CACHED_LIST_KEYS.map((key) => new ListCache(this.list(key), this.getFilter));

    this.changeList.hasFailed.subscribe(() => this.updateOffline());
    this.frontPage.document.hasFailed.subscribe(() => this.updateOffline());
    this.frontPage.store.subscribe(({ filter }, before) => {
      if (filter !== before.filter) for (const list of this.activeLists) list.loadUnlessFailed();
    });
  }

  list(key: ListKey): PagedList {
    const list =
      this.lists.get(key) ?? new PagedList(key, this.server, this.getFilter, this.onAnswer);
    this.lists.set(key, list);
    return list;
  }

  /** Shows what the device holds, without the network. Call it once, before all else. */
  async restore(): Promise<void> {
    await Promise.all([
      this.frontPage.restore(),
      keepOnDevice(this.unseen, deviceRecord('unseenNews', unseenNewsSchema)),
      ...this.caches.map((cache) => cache.restore()),
    ]);
  }

  /** Checks for news once a minute, until the returned function is called. */
  watch(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      if (this.timeSinceCheck >= CHECK_INTERVAL) this.checkNow();
      timer = setTimeout(tick, CHECK_INTERVAL - this.timeSinceCheck);
    };
    tick();
    return () => clearTimeout(timer);
  }

  /** The reader looks at this list, until the returned function is called. */
  visit(key: ListKey): () => void {
    const list = this.list(key);
    list.isActive = true;
    this.markSeen(list);
    void list.load();
    return () => {
      list.isActive = false;
    };
  }

  /** A topic's screen has gone. Its rows stay, to show while the next visit reads them afresh. */
  close(key: ListKey): void {
    const closed = this.list(key);
    closed.isAtTop = true;
    closed.markGap();
    // Reinserted, so that the map lists the topics in the order of their closing.
    this.lists.delete(key);
    this.lists.set(key, closed);
    const idle = [...this.lists.values()].filter((list) => topicOfList(list.key) && !list.isActive);
    for (const oldest of idle.slice(0, -KEPT_TOPICS)) this.lists.delete(oldest.key);
  }

  /** Loads first pages ahead of a visit, after the list on screen has had the network. */
  async prefetch(keys: readonly ListKey[]): Promise<void> {
    await Promise.all(this.activeLists.map((list) => list.whenIdle()));
    if (this.isOffline.getState() || this.activeLists.some(({ state }) => state.hasFailed)) return;
    for (const key of keys) this.list(key).loadUnlessFailed();
  }

  setAtTop(key: ListKey, isAtTop: boolean): void {
    if (this.list(key).isAtTop === isAtTop) return;
    this.list(key).isAtTop = isAtTop;
    this.frontPage.showWhatIsDue();
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.updateOffline();
  }

  /** Tries again whatever has failed, without waiting for the next check. */
  recover(): void {
    this.catchUp({ withCheck: this.isOffline.getState() });
  }

  /** For when there is known to be news, as after a push. */
  checkNow(): void {
    this.catchUp({ withCheck: true });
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

  find(id: string): Copy | undefined {
    const states = [...this.lists.values()].map(({ state }) => state);
    return findCopy(id, states, this.frontPage.shownArticles);
  }

  /** False if the device refused. What is on screen stays there. */
  async clearSavedCopies(): Promise<boolean> {
    const lists = this.caches.map((cache) => cache.clear());
    return (await Promise.all([this.frontPage.clearSavedCopy(), ...lists])).every(Boolean);
  }

  private readonly getFilter = () => this.frontPage.store.getState().filter;

  /** A list's answer shows that the server is back, so the offline strip can go. */
  private readonly onAnswer = () => this.changeList.hasFailed.setState(false);

  private get activeLists(): PagedList[] {
    return [...this.lists.values()].filter(({ isActive }) => isActive);
  }

  /** Never negative, so that setting the device's clock back does not stop the checks. */
  private get timeSinceCheck(): number {
    return Math.abs(Date.now() - this.checkedAt);
  }

  private catchUp({ withCheck }: { withCheck: boolean }): void {
    if (withCheck) void this.check();
    for (const list of this.activeLists) void list.load();
  }

  private async check(): Promise<void> {
    if (this.timeSinceCheck > LONG_ABSENCE) this.frontPage.expire();
    this.checkedAt = Date.now();
    // Without an earlier change list, this one cannot show what a list has missed since it loaded.
    for (const list of this.lists.values()) {
      if (!this.lastChangeList && list.state.freshness === 'live') list.markGap();
    }
    this.frontPage.showWhatIsDue();
    await Promise.all([this.changeList.read(), this.frontPage.readIfDue()]);
  }

  private async renewHome(key: ListKey): Promise<void> {
    if (key === 'latest' && !this.isOffline.getState()) await this.frontPage.renew();
  }

  private applyChangeList(changeList: ChangeList): void {
    const { changes, hasGap } = freshChanges(changeList, this.lastChangeList);
    this.lastChangeList = changeList;
    for (const list of this.lists.values()) {
      if (hasGap) list.markGap();
      list.applyChanges(changes);
    }
    if (hasGap) this.frontPage.expire();
    this.frontPage.applyChangeList(changeList);
    this.unseen.setState((unseen) => withChangeList(unseen, changeList));
    for (const list of this.activeLists) {
      this.markSeen(list);
      list.loadUnlessFailed();
    }
  }

  private markSeen({ key }: PagedList): void {
    this.unseen.setState((unseen) => withCategorySeen(unseen, categoryOfList(key)));
  }

  private updateOffline(): void {
    const documents = [this.changeList, this.frontPage.document];
    const hasFailed = documents.some((document) => document.hasFailed.getState());
    this.isOffline.setState(hasFailed || !this.isConnected);
  }
}
