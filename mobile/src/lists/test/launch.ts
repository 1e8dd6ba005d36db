import '@/store/test/device';
import { afterEach, beforeEach, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { NOW } from '../../../../core/test/builders';
import { summaryOf } from '../listState';
import { NewsDesk } from '../NewsDesk';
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
  const desk = new NewsDesk(server, preferences);
  await desk.restore();
  let leave = desk.visit(key);
  const front = desk.frontPage.store.getState;
  const setHidden = (hiddenSourceIds) => preferences.setState({ hiddenSourceIds });
  const andWait = (action) => (argument) => {
    void action(argument);
    return pass();
  };
  return {
    desk,
    front,
    stopWatching: desk.watch(),
    view(listKey = key) {
      const { state } = desk.list(listKey);
      const { filter } = front();
      const summary = summaryOf(state, { filter, isOffline: desk.isOffline.getState() });
      return { ...summary, articles: onlyShown(state.rows, filter) };
    },
    dots: () => [...unseenCategoriesOf(desk.unseen.getState(), front().filter)],
    open: andWait((nextKey) => {
      leave();
      key = nextKey;
      leave = desk.visit(key);
    }),
    setHidden,
    hide: andWait(setHidden),
    loadMore: andWait(() => desk.list(key).loadMore()),
    refresh: andWait(() => desk.refresh(key)),
    showNew: andWait(() => desk.showNew(key)),
  };
}

/** Starts the app, lets it load, and forgets what that cost. */
export async function launch(server, options) {
  const app = await start(server, options);
  await pass();
  server.takeBill();
  return app;
}
