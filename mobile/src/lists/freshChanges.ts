import type { ChangeList } from '@vrelo/core';
import type { Notice } from './contents';

/** What a change list adds to the one before it, and whether changes between the two were lost. */
export function freshChanges(
  list: ChangeList,
  before: ChangeList | null,
): { notices: Notice[]; hasGap: boolean } {
  if (!before) {
    // The first pages are read at the same moment, and may just miss an article that is listed
    // here. So every change counts, but none marks a row that was only just read as outdated.
    const notices = list.changes.map((change): Notice =>
      change.kind === 'updated' ? { ...change, kind: 'added' } : change,
    );
    return { notices, hasGap: false };
  }
  const notices = list.changes.filter(({ number }) => number > before.latestChange);
  return { notices, hasGap: notices.length !== list.latestChange - before.latestChange };
}
