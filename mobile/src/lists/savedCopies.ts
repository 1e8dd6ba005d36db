import { CATEGORIES, PAGE_SIZE, type Article, type Change } from '@vrelo/core';
import { shallow } from 'zustand/vanilla/shallow';
import { validArticles } from '@/api/schemas';
import { deviceRecord } from '@/store/deviceRecord';
import { getLog } from './changeLog';
import {
  currentRowsOf,
  freshnessOf,
  isDeparture,
  isInLoadedRange,
  type Contents,
} from './contents';
import { categoryList, type ListKey } from './listKey';
import { getFilter, onlyShown } from './sources';

const MAX_SAVED_ROWS = 200;
const SAVED_LISTS: readonly ListKey[] = ['latest', ...CATEGORIES.map(categoryList)];

/** What the device holds: the last 200 of Latest, and each category's first page. */
const copies = new Map<ListKey, Article[]>();

const recordOf = (key: ListKey) => deviceRecord(`lists/${key}`, validArticles);

export const savedRowsOf = (key: ListKey) => copies.get(key) ?? [];

export async function restoreCopies(): Promise<void> {
  const restore = async (key: ListKey) => copies.set(key, (await recordOf(key).read()).data ?? []);
  await Promise.all(SAVED_LISTS.map(restore));
}

function write(key: ListKey, rows: Article[]): void {
  if (shallow(rows, savedRowsOf(key))) return;
  copies.set(key, rows);
  void recordOf(key).write(rows);
}

/** A category's page is the one that the reader sees, however many hidden rows lie in it. */
function trim(key: ListKey, rows: Article[]): Article[] {
  const bounded = rows.slice(0, MAX_SAVED_ROWS);
  if (key === 'latest') return bounded;
  const lastOfPage = onlyShown(bounded, getFilter())[PAGE_SIZE - 1];
  return lastOfPage ? bounded.slice(0, bounded.indexOf(lastOfPage) + 1) : bounded;
}

/** A refresh leaves the list one page long, so what was saved beyond that page stays. */
export function saveCopy(contents: Contents): void {
  const { key } = contents;
  if (!SAVED_LISTS.includes(key) || freshnessOf(contents, getLog()) !== 'live') return;
  const older = savedRowsOf(key).filter((row) => !isInLoadedRange(contents, row));
  write(key, trim(key, [...currentRowsOf(contents, getLog()), ...older]));
}

export function dropDepartedRows(changes: readonly Change[]): void {
  for (const [key, rows] of copies) {
    const gone = new Set(changes.filter((change) => isDeparture(key, change)).map(({ id }) => id));
    const kept = rows.filter(({ id }) => !gone.has(id));
    write(key, kept);
  }
}

/** False if the device refused. */
export async function clearCopies(): Promise<boolean> {
  copies.clear();
  return (await Promise.all(SAVED_LISTS.map((key) => recordOf(key).remove()))).every(Boolean);
}
