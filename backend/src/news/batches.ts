import { DAY, MINUTE, oldestFirst, type ArticleCursor } from '@vrelo/core';

/** Keeps a write short, so that an editor never waits long behind ingestion. */
const BATCH_SIZE = 200;

/** Less than one shard spans at the busiest time of a 20,000-article day. */
const SPAN = 30 * MINUTE;
/** A commit holds 10 MiB, and each span may rewrite two full shards. */
const SPANS_PER_BATCH = 16;
/** The linker holds in memory all that was published around a batch. */
const LONGEST_BATCH = 7 * DAY;

/** Splits articles, oldest first, into batches that each fit one call of `writeNews`. */
export function* batchesOf<T extends ArticleCursor>(articles: readonly T[]): Generator<T[]> {
  let batch: T[] = [];
  let spans = new Set<number>();
  for (const article of articles.toSorted(oldestFirst)) {
    const length = article.publishedAt - (batch[0] ?? article).publishedAt;
    if (batch.length === BATCH_SIZE || spans.size === SPANS_PER_BATCH || length > LONGEST_BATCH) {
      yield batch;
      batch = [];
      spans = new Set();
    }
    batch.push(article);
    spans.add(Math.floor(article.publishedAt / SPAN));
  }
  if (batch.length > 0) yield batch;
}
