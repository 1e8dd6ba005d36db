import '@/store/test/device';
import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, vi } from 'vitest';
import { NOW } from '../../../../core/test/builders';

const backend = vi.hoisted(() => ({ server: null }));

vi.mock('@/api/articles', () => ({
  fetchPage: (scope, after) => backend.server.fetchPage(scope, after),
  fetchArticles: (ids) => backend.server.fetchArticles(ids),
}));
vi.mock('@/api/publicDocuments', () => ({
  fetchFrontPage: () => backend.server.fetchFrontPage(),
  fetchChangeList: () => backend.server.fetchChangeList(),
}));
vi.mock('@/api/search', () => ({
  fetchSearchPage: (request) => backend.server.fetchSearchPage(request),
  fetchNewMatches: (request) => backend.server.fetchNewMatches(request),
}));
vi.mock('@react-native-community/netinfo', () => ({}));
// A mocked module is loaded only once, which keeps hundreds of launches quick.
vi.mock('@vrelo/core', (importOriginal) => importOriginal());

beforeEach(() => vi.useFakeTimers({ now: NOW }));
afterEach(() => vi.useRealTimers());

/** By default long enough for a run of ordinary requests, and shorter than the deadline. */
export const pass = (time = 2000) => vi.advanceTimersByTimeAsync(time);

async function importAfresh() {
  vi.resetModules();
  return {
    ...(await import('@/api/queryClient')),
    ...(await import('@/store/chips')),
    ...(await import('@/store/deviceRecord')),
    ...(await import('@/store/network')),
    ...(await import('@/store/preferences')),
    ...(await import('../frontPage')),
    ...(await import('../listQuery')),
    ...(await import('../listState')),
    ...(await import('../news')),
    ...(await import('../sources')),
    ...(await import('../unseenNews')),
  };
}

/** Starts the app on one list, and returns before the network has answered. */
export async function start(server, { key = 'latest', hidden = [] } = {}) {
  vi.clearAllTimers();
  backend.server = server;
  const news = await importAfresh();
  const setHidden = (hiddenSourceIds) => news.setPreferences({ hiddenSourceIds });
  const setConnected = (isConnected) => news.useNetwork.setState({ isConnected });
  const visit = () => {
    news.markSeen(key);
    return new QueryObserver(news.queryClient, news.listQuery(key)).subscribe(() => {});
  };
  const andWait = (action) => (argument) => {
    void action(argument);
    return pass();
  };
  const go = (nextKey) => {
    leave();
    key = nextKey;
    leave = visit();
  };

  setHidden(hidden);
  await news.restoreNews();
  let leave = visit();
  return {
    news,
    front: news.usePicks.getState,
    stopWatching: news.watchNews(),
    view(listKey = key) {
      const list = news.stateOf(listKey);
      const hasFailed = news.hasFailed(news.listQuery(listKey));
      const summary = news.summaryOf(list, { hasFailed, isOffline: news.useIsOffline.getState() });
      return {
        ...summary,
        articles: news.cardsOf(list),
        gaps: list.contents.gaps,
        firstNew: list.firstNew?.id,
      };
    },
    onUpdate: (listener) => news.queryClient.getQueryCache().subscribe(listener),
    dots: () => [...news.unseenChipsOf(news.useUnseenNews.getState(), news.getFilter())],
    go,
    open: andWait(go),
    pin: (chip) => news.pinChip({ chip, name: chip }),
    setConnected,
    setHidden,
    hide: andWait(setHidden),
    loadMore: andWait(() => news.loadMore(key)),
    refresh: andWait(() => news.refreshList(key)),
    showNew: andWait(() => news.showNewStories(key)),
  };
}

/** Starts the app, lets it load, and forgets what that cost. */
export async function launch(server, options) {
  const app = await start(server, options);
  await pass();
  server.takeBill();
  return app;
}
