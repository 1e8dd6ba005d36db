import { ARTICLE_RETENTION } from '@vrelo/core';

export function isExpired({ publishedAt }: { publishedAt: number }, now: number): boolean {
  return now - publishedAt >= ARTICLE_RETENTION;
}
