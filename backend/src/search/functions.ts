import { relatedContract, searchContract } from '@vrelo/core';
import { publicCallable } from '../triggers/callables';
import type { Sizing } from '../triggers/triggers';
import { findRelated } from './findRelated';
import { EMPTY_PAGE, searchNews, warmShardCache } from './searchNews';

/** Few instances that each serve many calls, because every instance fills a cache of its own. */
const SIZING: Sizing = { memory: '1GiB', timeoutSeconds: 30, concurrency: 20, maxInstances: 5 };

export const search = publicCallable(searchContract, SIZING, async (request, { now }) => {
  if (request) return searchNews(request, now);
  await warmShardCache();
  return EMPTY_PAGE;
});

export const related = publicCallable(relatedContract, SIZING, async (request) => ({
  articles: await findRelated(request),
}));
