import { device } from '@/store/test/device';
import { saveOf } from '@vrelo/core';
import { anArticle, aSource } from '../../../../core/test/builders';
import { keptIn, outboxIn } from '../entry';
import { SavedStore } from '../SavedStore';

export const aSave = (id, fields = {}) => {
  const { article, source } = saveOf(anArticle({ id }), aSource());
  return { article: { ...article, ...fields }, source };
};
export const numbered = (prefix, count) => Array.from({ length: count }, (_, n) => `${prefix}${n}`);

const idsOf = (entries) => entries.map(({ id }) => id);

let launches = 0;

/** Saved with a clock, a network and a part of the disk of its own. */
export class Phone {
  isOnline = true;
  uid = null;
  /** Awaited once the server has acted on a call, and before its answer arrives. */
  beforeAnswer = () => undefined;

  constructor(server, { clockError = 0 } = {}) {
    this.server = server;
    this.clockError = clockError;
    this.launch([]);
  }

  get saved() {
    return idsOf(keptIn(this.store.saves.store.getState().entries));
  }

  get followed() {
    return idsOf(keptIn(this.store.follows.store.getState().entries));
  }

  get outbox() {
    return idsOf(outboxIn(this.store.saves.store.getState().entries));
  }

  get records() {
    const prefix = this.keyOf('');
    return [...device.records]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, text]) => [key.slice(prefix.length), text]);
  }

  keyOf(name) {
    return `vrelo/${this.folder}/${name}`;
  }

  async save(...ids) {
    const outcomes = await Promise.all(ids.map((id) => this.store.saves.add(id, aSave(id))));
    return outcomes.at(-1);
  }

  remove(id) {
    return this.store.saves.remove(id);
  }

  follow(id) {
    return this.store.follows.add(id, { title: `Tema ${id}` });
  }

  sync() {
    return this.store.sync();
  }

  async signIn(uid = 'amra') {
    this.uid = uid;
    await Promise.all([this.store.setAccount(uid), this.store.restore()]);
    return this.sync();
  }

  async signOut(scope = 'everything') {
    await this.store.eraseAccount(scope);
    await this.signIn(null);
  }

  /** A kill: the next launch finds the disk as it is now, and the old one reaches nothing more. */
  async restart() {
    this.launch(this.records);
    await Promise.all([this.store.setAccount(this.uid), this.store.restore()]);
  }

  launch(records) {
    const folder = (this.folder = `launch${++launches}`);
    for (const [name, text] of records) device.records.set(this.keyOf(name), text);

    const overNetwork =
      (name, call) =>
      async (...request) => {
        const requireNetwork = () => {
          if (!this.isOnline || folder !== this.folder) throw new Error('offline');
        };
        requireNetwork();
        const answer = await call(...request);
        await this.beforeAnswer(name);
        requireNetwork();
        return answer?.next ? { ...answer, next: overNetwork('next', answer.next) } : answer;
      };
    const collection = (calls) =>
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [name, overNetwork(name, call)]),
      );
    const { readTime, saves, follows } = this.server;
    this.store = new SavedStore(
      {
        readTime: overNetwork('readTime', readTime),
        saves: collection(saves),
        follows: collection(follows),
      },
      folder,
      () => Date.now() + this.clockError,
    );
  }
}
