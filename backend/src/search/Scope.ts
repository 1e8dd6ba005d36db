import { SEARCH_PERIODS, type Category, type SearchFilters } from '@vrelo/core';
import type { Row } from '../news/shards/row';

/** The part of the archive that a reader's filters leave. */
export class Scope {
  readonly since: number;
  readonly category: Category | null;
  readonly sourceIds: ReadonlySet<string>;

  constructor(
    { period, category, sourceId }: SearchFilters,
    shownSourceIds: ReadonlySet<string>,
    now: number,
  ) {
    this.since = period ? now - SEARCH_PERIODS[period] : -Infinity;
    this.category = category ?? null;
    this.sourceIds = new Set([...shownSourceIds].filter((id) => !sourceId || id === sourceId));
  }

  has({ publishedAt, category, sourceId }: Row): boolean {
    const hasCategory = this.category === null || category === this.category;
    return hasCategory && publishedAt >= this.since && this.sourceIds.has(sourceId);
  }
}
