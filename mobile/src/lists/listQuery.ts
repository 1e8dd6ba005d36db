import { queryOptions } from '@tanstack/react-query';
import { MINUTE, PAGE_SIZE } from '@vrelo/core';
import { create } from 'zustand';
import { fetchArticles, fetchPage } from '@/api/articles';
import { hasFailed, queryClient, READ_ON_DEMAND, tryQuery, withDeadline } from '@/api/queryClient';
import { forgetFailedCheck, getLog } from './changeLog';
import {
  uncheckedContents,
  withAnswer,
  type Answer,
  type Contents,
  type ListRead,
} from './contents';
import { isTopicList, scopeOf, type ListKey } from './listKey';
import { dueReadOf, isShort, shownRowsOf, type ListState, type Reading } from './listState';
import { savedRowsOf, saveCopy } from './savedCopies';
import { getFilter } from './sources';

/** Further pages that are read unasked, when hidden sources leave a page short. */
const MAX_REFILLS = 5;
const CLOSED_TOPIC_LIFETIME = 30 * MINUTE;

const UNREAD: Reading = { isAtTop: true, asked: null, wanted: { rows: 0, pages: 0 } };

export const useReadings = create<Partial<Record<ListKey, Reading>>>(() => ({}));

export const readingOf = (key: ListKey) => useReadings.getState()[key] ?? UNREAD;

function setReading(key: ListKey, changed: Partial<Reading>): void {
  useReadings.setState({ [key]: { ...readingOf(key), ...changed } });
}

export function setAtTop(key: ListKey, isAtTop: boolean): void {
  if (isAtTop !== readingOf(key).isAtTop) setReading(key, { isAtTop });
}

/**
 * One query holds a whole list, and a fetch reads only what the list lacks, which is often nothing.
 * An infinite query would read every loaded page again, and replace the rows that are being read.
 */
export const listQuery = (key: ListKey) =>
  queryOptions({
    ...READ_ON_DEMAND,
    queryKey: ['list', key],
    gcTime: isTopicList(key) ? CLOSED_TOPIC_LIFETIME : Infinity,
    initialData: () => uncheckedContents(key, savedRowsOf(key)),
    async queryFn(): Promise<Contents> {
      for (let due; (due = dueReadOf(stateOf(key)));) await read(key, due);
      return stateOf(key).contents;
    },
  });

export function stateOf(key: ListKey): ListState & Reading {
  const { queryKey } = listQuery(key);
  const contents = queryClient.getQueryData(queryKey) ?? uncheckedContents(key, savedRowsOf(key));
  return { contents, log: getLog(), filter: getFilter(), ...readingOf(key) };
}

/** The `active` ones are on screen. */
export function cachedLists(type: 'all' | 'active'): Contents[] {
  const entries = queryClient.getQueriesData<Contents>({ queryKey: ['list'], type });
  return entries.flatMap(([, contents]) => contents ?? []);
}

async function fetchAnswer(key: ListKey, due: ListRead): Promise<Answer> {
  const asOf = getLog().version;
  const page =
    due.kind === 'byId'
      ? { articles: await fetchArticles(due.ids), next: null }
      : await fetchPage(scopeOf(key), due.kind === 'nextPage' ? due.after : null);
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
  try {
    receive(key, await withDeadline(fetchAnswer(key, due), { onLate }));
  } catch (error) {
    if (!isOvertaken()) throw error;
  }
}

function receive(key: ListKey, answer: Answer): void {
  const list = stateOf(key);
  const mayMoveRows = list.isAtTop || list.asked !== null || shownRowsOf(list).length === 0;
  const isUsed = answer.kind === 'nextPage' || mayMoveRows;
  const contents = isUsed ? withAnswer(list.contents, answer) : { ...list.contents, held: answer };
  if (isUsed) setReading(key, readingAfter(answer, { ...list, contents }));
  queryClient.setQueryData(listQuery(key).queryKey, contents);
  saveCopy(contents);
  forgetFailedCheck();
}

function readingAfter({ kind }: Answer, list: ListState & Reading): Partial<Reading> {
  const { asked, wanted } = list;
  if (kind === 'firstPage') return { asked: null, wanted: { rows: PAGE_SIZE, pages: MAX_REFILLS } };
  if (kind === 'byId') return { asked: asked === 'newStories' ? null : asked };
  // A full list gets its refills back, since hiding a source may leave it short again.
  return { wanted: { ...wanted, pages: isShort(list) ? wanted.pages - 1 : MAX_REFILLS } };
}

export const loadList = (key: ListKey) => tryQuery(listQuery(key));

/** Repeats no failed request: on a slow network its answer may be on the way. */
export const loadUnlessFailed = async (key: ListKey) => !hasFailed(listQuery(key)) && loadList(key);

export async function loadMore(key: ListKey): Promise<void> {
  const rows = shownRowsOf(stateOf(key)).length + PAGE_SIZE;
  setReading(key, { wanted: { rows, pages: 1 + MAX_REFILLS } });
  await loadList(key);
}

/** False if the answer did not come in time. */
export async function askFor(key: ListKey, asked: Reading['asked']): Promise<boolean> {
  setReading(key, { asked });
  const isLoaded = await loadList(key);
  // A refill can fail after the answer itself has come.
  const isAnswered = isLoaded || readingOf(key).asked === null;
  setReading(key, { asked: null });
  return isAnswered;
}

/** For a screen that has gone. Its rows stay, to show while the next visit reads them afresh. */
export function closeList(key: ListKey): void {
  useReadings.setState({ [key]: undefined });
  queryClient.setQueryData(
    listQuery(key).queryKey,
    (contents) => contents && uncheckedContents(key, contents.rows),
  );
}
