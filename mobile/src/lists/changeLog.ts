import { queryOptions } from '@tanstack/react-query';
import type { Change, ChangeList } from '@vrelo/core';
import { fetchChangeList } from '@/api/publicDocuments';
import { queryClient, READ_ON_DEMAND, readInTime } from '@/api/queryClient';

const MAX_CHANGES = 2000;

export type LoggedChange = Change & { version: number };

/** All that the server's change lists have said since the launch. */
export interface ChangeLog {
  changeList: ChangeList | null;
  /** Counts the change lists. An answer includes every change up to the version at its request. */
  version: number;
  /** Changes before this version were missed, so a list that was read earlier cannot be trusted. */
  completeSince: number;
  /** The latest change to each article, oldest first. */
  changes: ReadonlyMap<string, LoggedChange>;
}

const EMPTY_LOG: ChangeLog = { changeList: null, version: 0, completeSince: 0, changes: new Map() };

export const changeLogQuery = queryOptions({
  ...READ_ON_DEMAND,
  queryKey: ['changeLog'],
  initialData: EMPTY_LOG,
  queryFn: readInTime(readChanges),
});

export const getLog = (): ChangeLog =>
  queryClient.getQueryData(changeLogQuery.queryKey) ?? EMPTY_LOG;

export const isRemoved = ({ id }: { id: string }) => getLog().changes.get(id)?.kind === 'removed';

/** Any answer shows that the server is back, so the offline strip need not wait for the next check. */
export function forgetFailedCheck(): void {
  const { queryKey } = changeLogQuery;
  const state = queryClient.getQueryState(queryKey);
  if (state?.error)
    queryClient.setQueryData(queryKey, getLog(), { updatedAt: state.dataUpdatedAt });
}

/** What the last change list added. */
export const freshChangesOf = ({ changes, version }: ChangeLog) =>
  [...changes.values()].filter((change) => change.version === version);

/** A first change list cannot show what a list has missed, unless both were asked for together. */
function isFirstRound(): boolean {
  const lists = queryClient.getQueryCache().findAll({ queryKey: ['list'] });
  const failures = queryClient.getQueryState(changeLogQuery.queryKey)?.errorUpdateCount;
  return !failures && lists.every(({ state }) => state.dataUpdateCount === 0);
}

async function readChanges(): Promise<ChangeLog> {
  const isLaunch = isFirstRound();
  const changeList = await fetchChangeList(getLog().changeList);
  const log = getLog();
  const before = log.changeList;
  if (!before) {
    // The first pages are read at the same moment, and may just miss an article that is listed
    // here. So every change counts, but none outdates a row that was only just read.
    const changes = changeList.changes.map((change): Change => ({
      ...change,
      kind: change.kind === 'updated' ? 'added' : change.kind,
    }));
    return withChanges(log, changeList, changes, { hasGap: !isLaunch });
  }
  if (changeList.revision === before.revision) return log;
  const count = changeList.latestChange - before.latestChange;
  const changes = changeList.changes.filter(({ number }) => number > before.latestChange);
  return withChanges(log, changeList, changes, { hasGap: changes.length !== count });
}

function withChanges(
  log: ChangeLog,
  changeList: ChangeList,
  fresh: readonly Change[],
  { hasGap }: { hasGap: boolean },
): ChangeLog {
  const version = log.version + 1;
  const startsAgain = hasGap || log.changes.size > MAX_CHANGES;
  // Removals and moves still hide rows until their lists have been read again.
  const kept = startsAgain
    ? [...log.changes].filter(([, { kind }]) => kind !== 'added').slice(-MAX_CHANGES / 2)
    : log.changes;
  const changes = new Map(kept);
  for (const change of fresh) {
    changes.delete(change.id);
    changes.set(change.id, { ...change, version });
  }
  return { changeList, version, completeSince: startsAgain ? version : log.completeSince, changes };
}
