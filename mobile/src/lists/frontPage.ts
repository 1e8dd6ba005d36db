import { queryOptions } from '@tanstack/react-query';
import {
  candidatesAsShown,
  CATEGORIES,
  pickHome,
  pickMostReported,
  storyIdOf,
  type Article,
  type Category,
  type FrontPage,
} from '@vrelo/core';
import isEqual from 'es-toolkit/compat/isEqual';
import { create } from 'zustand';
import { fetchFrontPage } from '@/api/publicDocuments';
import {
  hasFailed,
  onNewData,
  queryClient,
  READ_ON_DEMAND,
  readInTime,
  tryQuery,
} from '@/api/queryClient';
import { validFrontPage } from '@/api/schemas';
import { deviceRecord } from '@/store/deviceRecord';
import { getLog, isRemoved } from './changeLog';
import { chipList } from './listKey';
import { readingOf, useReadings } from './reading';
import { getFilter, isOffHome, setSources, useKnownSources } from './sources';

/** The page is large and changes with most ingestions, so unasked it is read only when urgent. */
export const frontPageQuery = queryOptions({
  ...READ_ON_DEMAND,
  queryKey: ['frontPage'],
  initialData: null,
  queryFn: readInTime(async (): Promise<FrontPage | null> => {
    const page = await fetchFrontPage();
    savePage(page);
    return page;
  }),
});

const savedPage = deviceRecord('frontPage', validFrontPage);

interface Picks {
  breaking: Article | null;
  topStories: Article[];
  /** New top stories first wait for a new page, and then for the reader to be at Home's top. */
  waitsFor: 'page' | 'top' | null;
}

/** What Home shows of the front page. It holds still while newer pages arrive. */
export const usePicks = create<Picks>(() => ({ breaking: null, topStories: [], waitsFor: null }));

/** The block above each category's list. It too changes only while the reader is at that top. */
export const useMostReported = create<Partial<Record<Category, Article[]>>>(() => ({}));

export const getFrontPage = () => queryClient.getQueryData(frontPageQuery.queryKey);

export const candidatesOf = (page = getFrontPage()) =>
  page?.candidates.filter((article) => !isRemoved(article)) ?? [];

export async function restoreFrontPage(): Promise<void> {
  queryClient.setQueryData(frontPageQuery.queryKey, (await savedPage.read()).data);
}

function savePage(page: FrontPage): void {
  void savedPage.write({ ...page, candidates: candidatesOf(page) });
}

/** The sources stay: without them, the rows that are saved next could not be shown offline. */
export async function clearSavedPage(): Promise<boolean> {
  const page = getFrontPage();
  return !page || savedPage.write({ ...page, candidates: [] });
}

/** The next check downloads the page, and may change the top stories. */
export const expireFrontPage = () => usePicks.setState({ waitsFor: 'page' });

export async function readFrontPageIfDue(): Promise<void> {
  const isUrgent = (getLog().changeList?.frontPageUrgentAt ?? 0) > (getFrontPage()?.builtAt ?? 0);
  if (isUrgent || usePicks.getState().waitsFor === 'page') await tryQuery(frontPageQuery);
}

/** At the reader's request. A page that has not changed is only ranked afresh. */
export async function renewFrontPage(): Promise<void> {
  const isCurrent = getLog().changeList?.frontPageBuiltAt === getFrontPage()?.builtAt;
  usePicks.setState({ waitsFor: isCurrent ? 'top' : 'page' });
  showDuePicks();
  await readFrontPageIfDue();
}

export function applyChangesToFrontPage(): void {
  const { breaking, topStories } = usePicks.getState();
  const page = getFrontPage();
  if (page?.candidates.some(isRemoved)) savePage(page);
  // A removed article must not stay on show, even at the price of a jump.
  if (topStories.concat(breaking ?? []).some(isRemoved)) showPicks();
  showMostReported((category) => useMostReported.getState()[category]?.some(isRemoved));
  if (!hasFailed(frontPageQuery)) void readFrontPageIfDue();
}

const shownCandidates = () =>
  candidatesAsShown(candidatesOf(), (id) => getFilter()?.shown.has(id) ?? false);

/** Breaking news shows whatever its category. */
function pick(): Omit<Picks, 'waitsFor'> {
  const isOnHome = (it: Article) => it.isBreaking || !isOffHome('latest', it, getFilter());
  return pickHome(shownCandidates().filter(isOnHome), Date.now());
}

const isAtTopOf = (category: Category) => readingOf(chipList(category)).isAtTop;

function showMostReported(isDue: (category: Category) => boolean | undefined): void {
  for (const category of CATEGORIES.filter(isDue)) {
    const picks = pickMostReported(shownCandidates(), category, Date.now());
    const isSame = isEqual(picks, useMostReported.getState()[category] ?? []);
    if (!isSame) useMostReported.setState({ [category]: picks });
  }
}

const showPicks = () => usePicks.setState(pick());

/** Only at the top: whatever came or went further up would shift the rows being read. */
export function showDuePicks(): void {
  if (!readingOf('latest').isAtTop) return;
  const { waitsFor, topStories: shown } = usePicks.getState();
  const { breaking, topStories } = pick();
  const repeatsBanner = breaking && shown[0] && storyIdOf(shown[0]) === storyIdOf(breaking);
  if (waitsFor === 'top') usePicks.setState({ breaking, topStories, waitsFor: null });
  else usePicks.setState({ breaking, topStories: repeatsBanner ? topStories : shown });
}

onNewData(frontPageQuery, () => {
  setSources(getFrontPage()?.sources ?? null);
  if (usePicks.getState().waitsFor === 'page') usePicks.setState({ waitsFor: 'top' });
  showDuePicks();
  showMostReported(isAtTopOf);
});

useReadings.subscribe((_, before) => {
  if (before.latest?.isAtTop === false) showDuePicks();
  showMostReported((it) => before[chipList(it)]?.isAtTop === false && isAtTopOf(it));
});

useKnownSources.subscribe(({ filter }, before) => {
  if (filter === before.filter) return;
  showPicks();
  showMostReported(() => true);
});
