import type { Article } from '@vrelo/core';
import { startOfDay } from 'date-fns/startOfDay';

export type ListRow =
  | { kind: 'top'; key: string }
  | { kind: 'day'; key: string; day: number }
  | { kind: 'lead' | 'row' | 'event'; key: string; article: Article };

/**
 * FlashList holds the first visible row still when rows change. With this one always first, new
 * stories come into view for a reader at the top, and move nothing for a reader further down.
 */
const TOP_ROW: ListRow = { kind: 'top', key: 'top' };

export const dayOf = (time: number) => startOfDay(time).getTime();

interface RowOptions {
  /** The start of the reader's present day, whose stories need no divider. A timeline draws its own. */
  today: number;
  withLead: boolean;
  asTimeline?: boolean;
}

export function listRowsOf(articles: readonly Article[], options: RowOptions) {
  const { today, withLead, asTimeline } = options;
  const rows: ListRow[] = [TOP_ROW];
  let day = asTimeline ? -Infinity : today;
  const kind = asTimeline ? 'event' : 'row';
  for (const [index, article] of articles.entries()) {
    if (article.publishedAt < day) {
      day = dayOf(article.publishedAt);
      rows.push({ kind: 'day', key: `day/${day}`, day });
    }
    const isLead = withLead && index === 0 && article.imageUrl !== null;
    rows.push({ kind: isLead ? 'lead' : kind, key: article.id, article });
  }
  return rows;
}
