import '@/store/test/device';
import { afterEach, beforeEach, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { NOW } from '../../../../core/test/builders';
import { summaryOf } from '../listState';
import { NewsClient } from '../NewsClient';
import { onlyShown } from '../sourceFilter';
import { unseenCategoriesOf } from '../unseenNews';

beforeEach(() => vi.useFakeTimers({ now: NOW }));
afterEach(() => vi.useRealTimers());

/** By default long enough for a run of ordinary requests, and shorter than the deadline. */
export const pass = (time = 2000) => vi.advanceTimersByTimeAsync(time);

/** Starts the app on one list, and returns before the network has answered. */
export async function start(server, { key = 'latest', hidden = [] } = {}) {
  vi.clearAllTimers();
  const preferences = createStore(() => ({ hiddenSourceIds: hidden }));
  const client = new NewsClient(server, preferences);
  await client.restore();
  let leave = client.visit(key);
  const front = client.frontPage.store.getState;
  const setHidden = (hiddenSourceIds) => preferences.setState({ hiddenSourceIds });
  const andWait = (action) => (argument) => {
    void action(argument);
    return pass();
  };
  return {
    client,
    front,
    stopWatching: client.watch(),
    view(listKey = key) {
      const { state } = client.list(listKey);
      const { filter } = front();
      const summary = summaryOf(state, { filter, isOffline: client.isOffline.getState() });
      return { ...summary, articles: onlyShown(state.rows, filter) };
    },
    dots: () => [...unseenCategoriesOf(client.unseen.getState(), front().filter)],
    open: andWait((nextKey) => {
      leave();
      key = nextKey;
      leave = client.visit(key);
    }),
    setHidden,
    hide: andWait(setHidden),
    loadMore: andWait(() => client.list(key).loadMore()),
    refresh: andWait(() => client.refresh(key)),
    showNew: andWait(() => client.showNew(key)),
  };
}

/** Starts the app, lets it load, and forgets what that cost. */
export async function launch(server, options) {
  const app = await start(server, options);
  await pass();
  server.takeBill();
  return app;
}
