import {
  correctedSave,
  followSchema,
  MINUTE,
  SAVE_LIMIT,
  saveSchema,
  SECOND,
  type Article,
  type Follow,
  type Save,
  type Topic,
} from '@vrelo/core';
import { debounce } from 'es-toolkit/function';
import { createStore } from 'zustand';
import type { SavedServer } from '@/api/saved';
import { carryVisitOver } from '@/store/topicVisits';
import { stopAll, type Stop } from '@/store/watch';
import { Collection } from './Collection';
import type { EraseScope } from './CollectionStorage';
import { isKept, keptIn, outboxIn } from './entry';
import { AccountSync, CollectionSync, type SyncProgress } from './sync';

/** Gathers a burst of actions into one sync. */
const ACTION_PAUSE = SECOND;
const RETRY_DELAY = MINUTE;

/** What a reader keeps: saved articles and followed topics, synced while they are signed in. */
export class SavedStore {
  readonly saves: Collection<Save>;
  readonly follows: Collection<Follow>;
  readonly progress = createStore<SyncProgress>(() => ({
    isRunning: false,
    problem: null,
    syncedAt: null,
  }));
  readonly actionCount = createStore(() => 0);
  private accountSync: AccountSync | null = null;

  constructor(
    private readonly server: SavedServer,
    folder: string,
    private readonly now: () => number,
  ) {
    const onAction = () => this.actionCount.setState((count) => count + 1);
    this.saves = new Collection({
      folder: `${folder}/saved`,
      contentSchema: saveSchema,
      limit: SAVE_LIMIT,
      now,
      onAction,
    });
    this.follows = new Collection({
      folder: `${folder}/followed`,
      contentSchema: followSchema,
      limit: Infinity,
      now,
      onAction,
    });
  }

  async restore(): Promise<void> {
    await Promise.all([this.saves.restore(), this.follows.restore()]);
  }

  /** Erases any other account's entries. Null only hides them, since their reader may be back. */
  async setAccount(uid: string | null): Promise<void> {
    if (uid === this.accountSync?.uid) return;
    this.syncWith(uid);
    await Promise.all([this.saves.setAccount(uid), this.follows.setAccount(uid)]);
  }

  /** For the end of a session: makes Saved anonymous, and erases the account's entries. */
  async eraseAccount(scope: EraseScope): Promise<void> {
    this.syncWith(null);
    await Promise.all([this.saves.eraseAccount(scope), this.follows.eraseAccount(scope)]);
  }

  /** False if it did not finish, or the server refused a change. */
  sync(): Promise<boolean> {
    return this.accountSync?.request() ?? Promise.resolve(true);
  }

  /** Syncs now, soon after each action and again after a failure. */
  keepSynced(): Stop {
    const sync = () => void this.sync();
    const [syncSoon, syncLater] = [debounce(sync, ACTION_PAUSE), debounce(sync, RETRY_DELAY)];
    sync();
    return stopAll(
      this.actionCount.subscribe(() => syncSoon()),
      this.progress.subscribe(({ problem }) =>
        problem === 'failed' ? syncLater() : syncLater.cancel(),
      ),
      syncLater.cancel,
      // Timers stop in the background, where an app that was just closed still has a few seconds.
      syncSoon.flush,
    );
  }

  /** True when the server was reached, and has every change that was made on this device. */
  async flush(): Promise<boolean> {
    const isSent = ({ store }: Collection<Save> | Collection<Follow>) =>
      outboxIn<unknown>(store.getState().entries).length === 0;
    return (await this.sync()) && isSent(this.saves) && isSent(this.follows);
  }

  /** Brings the saves of these articles up to date with what the server has just sent. */
  async correctSaves(articles: Article[]): Promise<void> {
    const { entries } = this.saves.store.getState();
    for (const article of articles.filter(({ id }) => entries.has(id)))
      await this.saves.correct(article.id, (save) => correctedSave(save, article));
  }

  /** Gives a follow of `id` its topic's title, or moves it and its last visit to the topic's successor. */
  async updateFollow(id: string, topic: Pick<Topic, 'id' | 'title'>): Promise<void> {
    const { title } = topic;
    if (id === topic.id)
      return this.follows.correct(id, (follow) => (follow.title === title ? null : { title }));
    carryVisitOver(id, topic.id);
    await this.follows.restore();
    if (!isKept(this.follows.store.getState().entries.get(id))) return;
    // Another device may have ended the follow already, and moving it would bring it back.
    if (await this.sync()) await this.follows.replace(id, topic.id, { title });
  }

  /** `findSuccessors` answers only for the topics that were merged. */
  async followSuccessors(findSuccessors: (ids: string[]) => Promise<Map<string, Topic>>) {
    await this.follows.restore();
    const ids = keptIn(this.follows.store.getState().entries).map(({ id }) => id);
    for (const [id, topic] of await findSuccessors(ids)) await this.updateFollow(id, topic);
  }

  private syncWith(uid: string | null): void {
    this.accountSync?.stop();
    this.accountSync = uid === null ? null : this.accountSyncOf(uid);
    this.progress.setState(this.progress.getInitialState());
  }

  private accountSyncOf(uid: string): AccountSync {
    return new AccountSync(uid, {
      collections: [
        new CollectionSync(uid, this.saves, this.server.saves),
        new CollectionSync(uid, this.follows, this.server.follows),
      ],
      readServerTime: () => this.server.readTime(),
      now: this.now,
      onProgress: this.progress.setState,
    });
  }
}
