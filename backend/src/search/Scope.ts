import { SEARCH_PERIODS, type Category, type SearchFilters } from '@vrelo/core';
import type { Row } from '../news/shards/row';
import { tagOf, type Condition } from './WordIndex';

/** The part of the news that a reader's filters leave. */
export class Scope {
  readonly since: number;
  readonly category: Category | null;
  private readonly sourceId: string | null;

  constructor(
    { period, category, sourceId }: SearchFilters,
    readonly shownSourceIds: ReadonlySet<string>,
    now: number,
  ) {
    this.since = period ? now - SEARCH_PERIODS[period] : -Infinity;
    this.category = category ?? null;
    this.sourceId = sourceId ?? null;
  }

  /** What the word index can check of this scope. */
  get conditions(): Condition[] {
    return [
      ...(this.category ? [[tagOf.category(this.category)]] : []),
      ...(this.sourceId ? [[tagOf.source(this.sourceId)]] : []),
    ];
  }

  hasSource(id: string): boolean {
    return this.shownSourceIds.has(id) && (this.sourceId === null || id === this.sourceId);
  }

  has({ publishedAt, category, sourceId }: Row): boolean {
    const hasCategory = this.category === null || category === this.category;
    return hasCategory && publishedAt >= this.since && this.hasSource(sourceId);
  }
}
