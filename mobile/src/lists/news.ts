import { queryOptions } from '@tanstack/react-query';
import { MINUTE, type Article } from '@vrelo/core';
import { create } from 'zustand';
import { fetchArticle } from '@/api/articles';
import { hasFailed, onNewData, queryClient, readInTime, tryQuery } from '@/api/queryClient';
import { restoreOwnChips, useOwnChips } from '@/store/chips';
import { useNetwork } from '@/store/network';
import { changeLogQuery, freshChangesOf, getLog } from './changeLog';
import { freshnessOf, pendingChangeOf } from './contents';
import {
  applyChangesToFrontPage,
  candidatesOf,
  clearSavedPage,
  expireFrontPage,
  frontPageQuery,
  readFrontPageIfDue,
  renewFrontPage,
  restoreFrontPage,
  showDuePicks,
} from './frontPage';
import { isCategoryList, type ListKey } from './listKey';
import { askFor, cachedLists, closeList, loadList, loadUnlessFailed } from './listQuery';
import { matchesQuery } from './matches';
import { clearCopies, deleteCopy, dropDepartedRows, restoreCopies } from './savedCopies';
import { useKnownSources } from './sources';
import { markSeen, noteArrivals, restoreUnseenNews } from './unseenNews';

const CHECK_INTERVAL = MINUTE;
/** A reader who has been away this long expects other top stories. */
const LONG_PAUSE = 30 * MINUTE;

const activeKeys = () => cachedLists('active').map(({ key }) => key);

/** Never negative, so that setting the device's clock back does not put a check off. */
const timeSinceCheck = () =>
  Math.abs(Date.now() - (queryClient.getQueryState(changeLogQuery.queryKey)?.dataUpdatedAt ?? 0));

/** The device has no network, or a public document could not be read. */
export const useIsOffline = create(() => false);
const isOffline = useIsOffline.getState;

function updateOffline(): void {
  const hasCheckFailed = hasFailed(changeLogQuery) || hasFailed(frontPageQuery);
  useIsOffline.setState(hasCheckFailed || !useNetwork.getState().isConnected);
}
useNetwork.subscribe(updateOffline);
queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && updateOffline());

/** Reads what the device holds. Call it once, before any list is drawn. */
export async function restoreNews(): Promise<void> {
  await Promise.all([
    restoreFrontPage(),
    restoreUnseenNews(),
    restoreOwnChips().then(restoreCopies),
  ]);
}

/** Checks for news once a minute and when the network returns, until the result is called. */
export function watchNews(): () => void {
  if (timeSinceCheck() >= CHECK_INTERVAL) checkForNews();
  else retryNews();
  const timer = setInterval(checkForNews, CHECK_INTERVAL);
  const stopListening = useNetwork.subscribe(({ isConnected }, before) => {
    if (isConnected && !before.isConnected) checkForNews();
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

export function checkForNews(): void {
  void check();
  for (const key of activeKeys()) void loadList(key);
}

/** Tries again whatever has failed, and moves no row. */
export function retryNews(): void {
  if (isOffline()) void check();
  for (const key of activeKeys()) void loadList(key);
}

async function check(): Promise<void> {
  if (timeSinceCheck() > LONG_PAUSE) expireFrontPage();
  showDuePicks();
  await Promise.all([tryQuery(changeLogQuery), readFrontPageIfDue()]);
  void tryQuery(matchesQuery);
}

function updateActiveLists(): void {
  for (const key of activeKeys()) {
    markSeen(key);
    void loadUnlessFailed(key);
  }
}

onNewData(changeLogQuery, () => {
  const log = getLog();
  const changes = freshChangesOf(log);
  if (log.completeSince === log.version) expireFrontPage();
  applyChangesToFrontPage();
  dropDepartedRows(changes);
  if (log.changeList) noteArrivals(log.changeList);
  updateActiveLists();
  for (const { id } of changes.filter(({ kind }) => kind !== 'added')) {
    void queryClient.invalidateQueries({
      queryKey: articleQuery(id).queryKey,
      refetchType: 'none',
    });
  }
});

onNewData(matchesQuery, updateActiveLists);

useKnownSources.subscribe(({ filter }, before) => {
  if (filter !== before.filter) updateActiveLists();
});

useOwnChips.subscribe(({ pins }, before) => {
  for (const { chip } of before.pins) {
    if (pins.some((pin) => pin.chip === chip)) continue;
    closeList(chip);
    markSeen(chip);
    void deleteCopy(chip);
  }
});

export async function refreshList(key: ListKey): Promise<void> {
  const showsFrontPage = key === 'latest' || isCategoryList(key);
  async function refreshHeader() {
    await check();
    if (showsFrontPage && !isOffline()) await renewFrontPage();
  }
  await Promise.all([askFor(key, 'refresh'), refreshHeader()]);
}

export async function showNewStories(key: ListKey): Promise<void> {
  if (key === 'latest' && !isOffline()) void renewFrontPage();
  await askFor(key, 'newStories');
}

/** Loads first pages ahead of a visit, after the lists on screen have had the network. */
export async function prefetchLists(keys: readonly ListKey[]): Promise<void> {
  const areLoaded = (await Promise.all(activeKeys().map(loadUnlessFailed))).every(Boolean);
  if (areLoaded && !isOffline()) await Promise.all(keys.map(loadUnlessFailed));
}

/** The best copy of an article in the cached lists and the front page. */
export function findArticle(id: string): { article: Article; isCurrent: boolean } | undefined {
  const log = getLog();
  const copiesIn = (articles: readonly Article[], isCurrent: boolean) =>
    articles.filter((article) => article.id === id).map((article) => ({ article, isCurrent }));
  const copies = cachedLists('all')
    .flatMap((list) => {
      const hasChanged = (pendingChangeOf(list, log, id)?.kind ?? 'added') !== 'added';
      return copiesIn(list.rows, freshnessOf(list, log) === 'live' && !hasChanged);
    })
    .concat(copiesIn(candidatesOf(), false));
  return copies.find(({ isCurrent }) => isCurrent) ?? copies[0];
}

/** Starts from a cached copy, and reads the article only if that may be out of date. */
export const articleQuery = (id: string) =>
  queryOptions({
    queryKey: ['article', id],
    queryFn: readInTime(() => fetchArticle(id)),
    initialData: () => findArticle(id)?.article,
    initialDataUpdatedAt: () => (findArticle(id)?.isCurrent ? Date.now() : 0),
  });

/** Caches a copy of unknown age, such as a search result, unless the cache has its own. */
export function offerArticle(article: Article): void {
  const { queryKey } = articleQuery(article.id);
  if (queryClient.getQueryData(queryKey) ?? findArticle(article.id)) return;
  queryClient.setQueryData(queryKey, article, { updatedAt: 0 });
}

/** Deletes the news that the device holds. What is on screen stays there. False if it failed. */
export async function clearNews(): Promise<boolean> {
  // The chips' lists and the public documents are kept for the whole session.
  queryClient.removeQueries({ type: 'inactive', predicate: ({ gcTime }) => gcTime < Infinity });
  return (await Promise.all([clearSavedPage(), clearCopies()])).every(Boolean);
}
