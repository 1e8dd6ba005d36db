import { queryOptions } from '@tanstack/react-query';
import {
  MINUTE,
  newestFirst,
  PAGE_SIZE,
  SECOND,
  type Article,
  type ArticleCursor,
} from '@vrelo/core';
import uniqBy from 'es-toolkit/compat/uniqBy';
import { fetchArticles, fetchPage, type Page } from '@/api/articles';
import { hasFailed, queryClient, READ_ON_DEMAND, tryQuery, withDeadline } from '@/api/queryClient';
import { fetchSearchPage } from '@/api/search';
import { forgetFailedCheck, getLog, isRemoved } from './changeLog';
import {
  uncheckedContents,
  withAnswer,
  withCurrentEvents,
  type Answer,
  type Contents,
  type ListRead,
} from './contents';
import { candidatesOf } from './frontPage';
import { isInScope, isSearchList, isTopicList, scopeOf, subjectOf, type ListKey } from './listKey';
import {
  cardsOf,
  comingCardsOf,
  dueReadOf,
  isShort,
  shownRowsOf,
  type ListState,
} from './listState';
import { matchesOf } from './matches';
import { forgetReading, isWaiting, readingOf, setReading, type Reading } from './reading';
import { allSavedRows, saveCopy, savedCopyOf } from './savedCopies';
import { getFilter } from './sources';

/** Further pages that are read unasked, when hidden sources or repeats leave a page short. */
const MAX_REFILLS = 5;
const CARDS_TO_FILL_A_SCREEN = 8;
/** A search may have to start its function, which is no sign of being offline. */
const SEARCH_DEADLINE = 10 * SECOND;
const CLOSED_TOPIC_LIFETIME = 30 * MINUTE;

/**
 * One query holds a whole list, and a fetch reads only what the list lacks, which is often nothing.
 * An infinite query would read every loaded page again, and replace the rows that are being read.
 */
export const listQuery = (key: ListKey) =>
  queryOptions({
    ...READ_ON_DEMAND,
    queryKey: ['list', key],
    gcTime: isTopicList(key) ? CLOSED_TOPIC_LIFETIME : Infinity,
    initialData: () => heldContents(key),
    async queryFn(): Promise<Contents> {
      for (let due; (due = dueReadOf(stateOf(key)));) await read(key, due);
      return stateOf(key).contents;
    },
  });

export function stateOf(key: ListKey): ListState & Reading {
  const contents = queryClient.getQueryData(listQuery(key).queryKey) ?? heldContents(key);
  const matches = matchesOf(key);
  return { contents, log: getLog(), matches, filter: getFilter(), ...readingOf(key) };
}

/** The `active` ones are on screen. */
export function cachedLists(type: 'all' | 'active'): Contents[] {
  const entries = queryClient.getQueriesData<Contents>({ queryKey: ['list'], type });
  return entries.flatMap(([, contents]) => contents ?? []);
}

/** Every article in the lists, their saved copies and the front page, newest first. */
export function heldArticles(isWanted: (article: Article) => boolean): Article[] {
  const cached = cachedLists('all').flatMap(({ rows }) => rows);
  return uniqBy([...cached, ...allSavedRows(), ...candidatesOf()].filter(isWanted), ({ id }) => id)
    .filter((article) => !isRemoved(article))
    .sort(newestFirst);
}

/** What a list shows until the server answers. */
function heldContents(key: ListKey): Contents {
  const copy = savedCopyOf(key);
  if (copy.rows.length > 0 || !scopeOf(key)) return uncheckedContents(key, copy);
  return uncheckedContents(key, { rows: heldArticles((it) => isInScope(key, it)), gaps: [] });
}

async function fetchListPage(key: ListKey, after: ArticleCursor | null): Promise<Page> {
  if (!isSearchList(key)) return fetchPage(scopeOf(key), after);
  const { hits, next } = await fetchSearchPage({ query: subjectOf(key), exact: true, after });
  return { articles: hits.map(({ article }) => article), next };
}

async function fetchAnswer(key: ListKey, due: ListRead): Promise<Answer> {
  const asOf = getLog().version;
  const page =
    due.kind === 'byId'
      ? { articles: await fetchArticles(due.ids), next: null }
      : await fetchListPage(key, due.kind === 'nextPage' ? due.after : null);
  forgetFailedCheck();
  return { ...due, ...page, asOf };
}

/** An overdue answer is still used, unless another has come in the meantime. */
async function read(key: ListKey, due: ListRead): Promise<void> {
  const before = stateOf(key).contents;
  const isOvertaken = () => stateOf(key).contents !== before;
  const onLate = (answer: Answer) => {
    if (isOvertaken()) return;
    receive(key, answer);
    void loadList(key);
  };
  const deadline = isSearchList(key) ? SEARCH_DEADLINE : undefined;
  try {
    receive(key, await withDeadline(fetchAnswer(key, due), { deadline, onLate }));
  } catch (error) {
    if (!isOvertaken()) throw error;
  }
}

function setContents(contents: Contents): void {
  queryClient.setQueryData(listQuery(contents.key).queryKey, contents);
  saveCopy(contents);
}

function receive(key: ListKey, answer: Answer): void {
  const list = stateOf(key);
  const { contents, log, wanted } = list;
  if (answer.kind === 'nextPage') {
    const longer = { ...list, contents: withAnswer(contents, answer) };
    // A full list gets its refills back, since hiding a source may leave it short again.
    const pages = isShort(longer) ? wanted.pages - 1 : MAX_REFILLS;
    setReading(key, { wanted: { ...wanted, pages } });
    setContents(longer.contents);
  } else if (list.isAtTop || isWaiting(list) || shownRowsOf(list).length === 0) {
    const renewed = withCurrentEvents(withAnswer(contents, answer), log);
    setReading(key, readingAfter(answer, list, cardsOf({ ...list, contents: renewed })));
    setContents(renewed);
  } else {
    setReading(key, { asked: null });
    setContents({ ...contents, held: answer });
  }
}

function readingAfter({ kind }: Answer, list: ListState & Reading, cards: Article[]): Reading {
  const { isAtTop, asked, wanted } = list;
  const wasTapped = asked?.what === 'newStories';
  const known = new Set(shownRowsOf(list).flatMap(({ id, eventId }) => [id, eventId]));
  const card = cards.find(({ id, eventId }) => !known.has(id) && !known.has(eventId)) ?? cards[0];
  const firstNew = wasTapped && card ? { id: card.id } : list.firstNew;
  if (kind === 'byId') return { isAtTop, firstNew, wanted, asked: wasTapped ? null : asked };
  const onePage = { rows: PAGE_SIZE, cards: CARDS_TO_FILL_A_SCREEN, pages: MAX_REFILLS };
  return { isAtTop, firstNew, wanted: onePage, asked: null };
}

export const loadList = (key: ListKey) => tryQuery(listQuery(key));

/** Repeats no failed request: on a slow network its answer may be on the way. */
export const loadUnlessFailed = async (key: ListKey) => !hasFailed(listQuery(key)) && loadList(key);

export async function loadMore(key: ListKey): Promise<void> {
  const list = stateOf(key);
  const rows = shownRowsOf(list).length + PAGE_SIZE;
  const cards = cardsOf(list).length + CARDS_TO_FILL_A_SCREEN;
  setReading(key, { wanted: { rows, cards, pages: 1 + MAX_REFILLS } });
  await loadList(key);
}

export async function askFor(key: ListKey, what: 'refresh' | 'newStories'): Promise<void> {
  const list = stateOf(key);
  const { held } = list.contents;
  const [newEvents] = comingCardsOf(list);
  const isHeld = held?.articles.some(({ id }) => newEvents.some((event) => event.id === id));
  setReading(key, { asked: { what, at: Date.now(), hasScrolled: false } });
  // Asking again would cost the same bytes, and on a slow network be as late as the first time.
  if (what === 'newStories' && held && isHeld) receive(key, held);
  await loadList(key);
  setReading(key, { asked: null });
}

export function noteScroll(key: ListKey, isAtTop: boolean): void {
  const { asked, isAtTop: wasAtTop } = readingOf(key);
  if (asked && !asked.hasScrolled) setReading(key, { asked: { ...asked, hasScrolled: true } });
  if (isAtTop === wasAtTop) return;
  setReading(key, { isAtTop });
  if (!isAtTop) return;
  const { contents, log } = stateOf(key);
  const regrouped = withCurrentEvents(contents, log);
  if (regrouped === contents) return;
  setContents(regrouped);
  void loadList(key);
}

/** For a screen that has gone. Its rows stay, to show while the next visit reads them afresh. */
export function closeList(key: ListKey): void {
  forgetReading(key);
  queryClient.setQueryData(
    listQuery(key).queryKey,
    (contents) => contents && uncheckedContents(key, contents),
  );
}
