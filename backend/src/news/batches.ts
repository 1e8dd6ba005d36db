import { MINUTE, newestFirst, type ArticleCursor } from '@vrelo/core';

/** Keeps a write short, so that an editor never waits long behind ingestion. */
export const BATCH_SIZE = 200;

/** Less than one shard spans at the busiest time of a 20,000-article day. */
const SPAN = 30 * MINUTE;
/** A commit holds 10 MiB, and each span may rewrite two full shards. */
const SPANS_PER_BATCH = 16;

/** Splits articles, oldest first, into batches that each fit one call of `writeNews`. */
export function* batchesOf<T extends ArticleCursor>(articles: readonly T[]): Generator<T[]> {
  let batch: T[] = [];
  let spans = new Set<number>();
  for (const article of articles.toSorted(newestFirst).reverse()) {
    batch.push(article);
    spans.add(Math.floor(article.publishedAt / SPAN));
    if (batch.length < BATCH_SIZE && spans.size < SPANS_PER_BATCH) continue;
    yield batch;
    batch = [];
    spans = new Set();
  }
  if (batch.length > 0) yield batch;
}
