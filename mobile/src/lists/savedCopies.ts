import {
  articleCursorSchema,
  CATEGORIES,
  newestFirst,
  PAGE_SIZE,
  type Article,
  type ArticleCursor,
  type Change,
} from '@vrelo/core';
import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { validArticles } from '@/api/schemas';
import { getOwnChips } from '@/store/chips';
import { deviceRecord } from '@/store/deviceRecord';
import { getLog } from './changeLog';
import {
  currentRowsOf,
  freshnessOf,
  isDeparture,
  isInLoadedRange,
  type Contents,
  type Copy,
} from './contents';
import { chipList, isInScope, scopeOf, type ListKey } from './listKey';
import { getFilter, onlyShown } from './sources';

const MAX_SAVED_ROWS = 200;
const NO_COPY: Copy = { rows: [], gaps: [] };

const copySchema = z.union([
  z.object({ rows: validArticles, gaps: z.array(articleCursorSchema) }),
  // Release 1.0 stored the rows alone.
  validArticles.transform((rows) => ({ rows, gaps: [] })),
]);

/** What the device holds: the last 200 of Latest, and each chip's first page. */
const copies = new Map<ListKey, Copy>();

const savedLists = (): ListKey[] => ['latest', ...[...CATEGORIES, ...getOwnChips()].map(chipList)];

const recordOf = (key: ListKey) => deviceRecord<Copy>(`lists/${key}`, copySchema);

const copyOf = (key: ListKey) => copies.get(key) ?? NO_COPY;

export const savedRowsOf = (key: ListKey) => copyOf(key).rows;

export const allSavedRows = () => savedLists().flatMap(savedRowsOf);

export async function restoreCopies(): Promise<void> {
  const restore = async (key: ListKey) =>
    copies.set(key, (await recordOf(key).read()).data ?? NO_COPY);
  await Promise.all(savedLists().map(restore));
}

const placeOf = ({ id, publishedAt }: Article): ArticleCursor => ({ id, publishedAt });

/** A chip's own copy, under the newer articles that Latest's copy holds for it. */
export function savedCopyOf(key: ListKey): Copy {
  const [own, latest] = [copyOf(key), copyOf('latest')];
  if (!scopeOf(key) || !savedLists().includes(key)) return own;
  const [head] = own.rows;
  const isNewer = (place: ArticleCursor) => !head || newestFirst(place, head) < 0;
  const newer = latest.rows.filter(isNewer);
  const isBroken = head && newer.length > 0 && latest.rows.every(({ id }) => id !== head.id);
  const gapsAbove = latest.gaps.filter((gap) => isNewer(gap) || gap.id === head?.id);
  return {
    rows: [...newer.filter((row) => isInScope(key, row)), ...own.rows],
    gaps: [...gapsAbove, ...(isBroken ? [placeOf(head)] : []), ...own.gaps],
  };
}

function write(key: ListKey, copy: Copy): void {
  if (shallow(copy.rows, savedRowsOf(key))) return;
  copies.set(key, copy);
  void recordOf(key).write(copy);
}

/** A chip's page is the one that the reader sees, however many hidden rows lie in it. */
function trim(key: ListKey, rows: Article[]): Article[] {
  const bounded = rows.slice(0, MAX_SAVED_ROWS);
  if (key === 'latest') return bounded;
  const lastOfPage = onlyShown(bounded, getFilter())[PAGE_SIZE - 1];
  return lastOfPage ? bounded.slice(0, bounded.indexOf(lastOfPage) + 1) : bounded;
}

/** What was saved beyond the loaded pages stays, after a gap if the pages do not reach it. */
export function saveCopy(contents: Contents): void {
  const { key } = contents;
  if (!savedLists().includes(key) || freshnessOf(contents, getLog()) !== 'live') return;
  const isBeyond = (place: ArticleCursor) => !isInLoadedRange(contents, place);
  const saved = copyOf(key);
  const rows = trim(key, [...currentRowsOf(contents, getLog()), ...saved.rows.filter(isBeyond)]);
  const gaps = [...saved.rows.slice(0, 1).map(placeOf), ...saved.gaps].filter(
    (gap) => isBeyond(gap) && rows.some((row) => newestFirst(gap, row) <= 0),
  );
  write(key, { rows, gaps });
}

export function dropDepartedRows(changes: readonly Change[]): void {
  for (const [key, { rows, gaps }] of copies) {
    const gone = new Set(changes.filter((change) => isDeparture(key, change)).map(({ id }) => id));
    write(key, { rows: rows.filter(({ id }) => !gone.has(id)), gaps });
  }
}

/** False if the device refused. */
export function deleteCopy(key: ListKey): Promise<boolean> {
  copies.delete(key);
  return recordOf(key).remove();
}

export async function clearCopies(): Promise<boolean> {
  return (await Promise.all(savedLists().map(deleteCopy))).every(Boolean);
}
