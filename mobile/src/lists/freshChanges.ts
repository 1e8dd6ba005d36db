import type { ChangeList } from '@vrelo/core';
import type { PendingChange } from './contents';

/** What a change list adds to the one before it, and whether changes between the two were lost. */
export function freshChanges(
  list: ChangeList,
  before: ChangeList | null,
): { changes: PendingChange[]; hasGap: boolean } {
  if (!before) {
    // The first pages are read at the same moment, and may just miss an article that is listed
    // here. So every change counts, but none outdates or recounts a row that was only just read.
    const changes = list.changes.map((change): PendingChange => ({
      ...change,
      kind: change.kind === 'updated' ? 'added' : change.kind,
      sourceCount: undefined,
    }));
    return { changes, hasGap: false };
  }
  const changes = list.changes.filter(({ number }) => number > before.latestChange);
  return { changes, hasGap: changes.length !== list.latestChange - before.latestChange };
}
