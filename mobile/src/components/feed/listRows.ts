import { newestFirst, type Article, type ArticleCursor } from '@vrelo/core';
import { startOfDay } from 'date-fns/startOfDay';

export type ListRow =
  | { kind: 'top' | 'gap'; key: string }
  | { kind: 'day'; key: string; day: number }
  | { kind: 'card' | 'event'; key: string; article: Article };

/**
 * FlashList holds the first visible row still when rows change. With this one always first, new
 * stories come into view for a reader at the top, and move nothing for a reader further down.
 */
const TOP_ROW: ListRow = { kind: 'top', key: 'top' };

export const dayOf = (time: number) => startOfDay(time).getTime();

interface RowOptions {
  /** The start of the reader's present day, which needs no divider. A timeline draws its own. */
  today: number;
  gaps: readonly ArticleCursor[];
  asTimeline: boolean;
}

export function listRowsOf(articles: readonly Article[], { today, gaps, asTimeline }: RowOptions) {
  const rows: ListRow[] = [TOP_ROW];
  let day = asTimeline ? -Infinity : today;
  for (const [index, article] of articles.entries()) {
    const above = articles[index - 1];
    if (above && gaps.some((gap) => newestFirst(above, gap) < 0 && newestFirst(gap, article) <= 0))
      rows.push({ kind: 'gap', key: `gap/${article.id}` });
    if (article.publishedAt < day) {
      day = dayOf(article.publishedAt);
      rows.push({ kind: 'day', key: `day/${day}`, day });
    }
    rows.push({ kind: asTimeline ? 'event' : 'card', key: article.id, article });
  }
  return rows;
}
