import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@vrelo/core';
import { useEffect } from 'react';
import * as articles from '@/api/articles';
import * as documents from '@/api/publicDocuments';
import { queryClient } from '@/api/queryClient';
import { Newsroom } from '@/lists/test/newsroom';
import { clearNews } from '@/lists/news';
import { useDevice } from '@/store/device';
import { setPreferences } from '@/store/preferences';
import { useListPrefetch, useNewsList } from './lists';
import { start } from '../../app/startup';
import { useArticle } from './article';

jest.mock('@/api/articles');
jest.mock('@/api/publicDocuments');
jest.useFakeTimers();

// The app has one cache, so these tests share one backend.
const server = new Newsroom();
const rows = server.publishMany(50);
articles.fetchPage.mockImplementation(server.fetchPage);
articles.fetchArticle.mockImplementation(
  async (id) => (await server.fetchArticles([id]))[0] ?? null,
);
documents.fetchFrontPage.mockImplementation(server.fetchFrontPage);
documents.fetchChangeList.mockImplementation(server.fetchChangeList);

const pass = (time = SECOND) => act(() => jest.advanceTimersByTimeAsync(time));

const setNetwork = (type) =>
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected: type !== 'none' }));

function setAppState(state) {
  act(() => useDevice.setState({ isInForeground: state === 'active' }));
}

function Home() {
  useEffect(() => start(), []);
  useNewsList('latest');
}

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <Home />
      {children}
    </QueryClientProvider>
  );
}

async function mount(useHook) {
  const { result } = renderHook(useHook, { wrapper: Providers });
  await pass();
  return result;
}

beforeEach(() => {
  server.network = () => ({});
  server.takeBill();
});

test('news is checked only in the foreground, and no reachability address is called', async () => {
  await mount(() => null);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  setAppState('background');
  server.takeBill();
  await pass(5 * MINUTE);
  expect(server.requests).toEqual([]);
  setAppState('active');
  await pass();
  expect(server.requests).toEqual(['changeList']);
});

test('a list recovers by itself when the network returns', async () => {
  const list = await mount(() => useNewsList('latest'));
  server.network = () => ({ fails: true });
  setNetwork('none');
  await pass(MINUTE);
  expect(list.current).toMatchObject({ isOffline: true, articles: rows.slice(0, 20) });
  server.network = () => ({});
  setNetwork('wifi');
  await pass();
  expect(list.current.isOffline).toBe(false);
});

test('data saver allows prefetching only on a network that is known to be free', async () => {
  setPreferences({ dataSaver: true });
  const keys = ['category/bih'];
  renderHook(() => useListPrefetch(keys), { wrapper: Providers });
  for (const type of ['cellular', 'unknown']) {
    setNetwork(type);
    await pass();
    expect(server.requests).not.toContain('firstPage');
  }
  setNetwork('wifi');
  await pass();
  expect(server.requests).toContain('firstPage');
});

test('clearing the cache deletes the lists, and keeps the preferences', async () => {
  setPreferences({ language: 'en' });
  await mount(() => null);
  expect(await AsyncStorage.getItem('vrelo/lists/latest')).toContain(rows[0].title);
  expect(await clearNews()).toBe(true);
  expect(await AsyncStorage.getItem('vrelo/lists/latest')).toBeNull();
  expect(await AsyncStorage.getItem('vrelo/preferences')).toContain('"en"');
});

describe('a story', () => {
  test('from a list costs no read', async () => {
    await mount(() => null);
    const story = await mount(() => useArticle(rows[0].id));
    expect(story.current).toMatchObject({ status: 'ready', article: rows[0] });
    expect(server.requests).not.toContain('byId');
  });

  test('is unavailable when overdue, and appears if its answer still comes', async () => {
    server.network = (request) => ({ delay: request === 'byId' ? 7 * SECOND : 100 });
    const story = await mount(() => useArticle(rows[45].id));
    expect(story.current.status).toBe('loading');
    await pass(4 * SECOND);
    expect(story.current.status).toBe('unavailable');
    await pass(3 * SECOND);
    expect(story.current).toMatchObject({ status: 'ready', article: rows[45] });
  });

  test('is missing when it is gone, or its source is unknown', async () => {
    for (const id of ['gone', server.publish({ sourceId: 'unknown' }).id]) {
      expect((await mount(() => useArticle(id))).current.status).toBe('missing');
    }
  });
});
