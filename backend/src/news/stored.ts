import { ARTICLE_RETENTION } from '@vrelo/core';

/** An edit named something that is not stored, or no longer is. Nothing was written. */
export class MissingError extends Error {
  override readonly name = 'MissingError';

  constructor(
    readonly kind: 'article' | 'topic' | 'source',
    id: string,
  ) {
    super(`There is no ${kind} "${id}"`);
  }
}

export function isExpired({ publishedAt }: { publishedAt: number }, now: number): boolean {
  return now - publishedAt >= ARTICLE_RETENTION;
}
