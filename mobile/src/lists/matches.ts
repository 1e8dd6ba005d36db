import { queryOptions } from '@tanstack/react-query';
import uniqBy from 'es-toolkit/compat/uniqBy';
import { queryClient, READ_ON_DEMAND } from '@/api/queryClient';
import { fetchNewMatches } from '@/api/search';
import { getOwnChips } from '@/store/chips';
import { getLog } from './changeLog';
import type { LoggedArrival } from './contents';
import { isSearchList, subjectOf, type ListKey } from './listKey';
import { noteMatches, useUnseenNews } from './unseenNews';

const KEPT_PER_SEARCH = 200;

type Matches = Partial<Record<ListKey, readonly LoggedArrival[]>>;

const NO_MATCHES: readonly LoggedArrival[] = [];

/** The change list has no words, so the server says which arrivals each pinned search finds. */
export const matchesQuery = queryOptions({
  ...READ_ON_DEMAND,
  queryKey: ['matches'],
  initialData: {},
  queryFn: readMatches,
});

const getMatches = (): Matches => queryClient.getQueryData(matchesQuery.queryKey) ?? {};

export const matchesOf = (key: ListKey, all = getMatches()) => all[key] ?? NO_MATCHES;

async function readMatches(): Promise<Matches> {
  const { changeList, version } = getLog();
  const before = useUnseenNews.getState().matchedUpTo;
  if (!changeList || changeList.latestChange === before?.change) return getMatches();

  const matches = before && (await withMatches(Math.max(0, before.time - 1), version));
  const time = Math.max(before?.time ?? 0, ...changeList.changes.map((it) => it.publishedAt));
  if (getLog().changeList === changeList)
    useUnseenNews.setState({ matchedUpTo: { change: changeList.latestChange, time } });
  return matches ?? getMatches();
}

async function withMatches(since: number, version: number): Promise<Matches | null> {
  const chips = getOwnChips().filter(isSearchList);
  if (chips.length === 0) return null;
  const answers = await fetchNewMatches({ queries: chips.map(subjectOf), since });
  const matches: Matches = {};
  for (const [index, chip] of chips.entries()) {
    const known = matchesOf(chip);
    const found = (answers[index] ?? []).map((match) => ({ ...match, version }));
    matches[chip] = uniqBy([...found, ...known], ({ id }) => id).slice(0, KEPT_PER_SEARCH);
    const fresh = found.filter((match) => known.every(({ id }) => id !== match.id));
    noteMatches(chip, fresh);
  }
  return matches;
}
