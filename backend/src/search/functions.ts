import { newMatchesContract, relatedContract, searchContract } from '@vrelo/core';
import { publicCallable } from '../triggers/callables';
import type { Sizing } from '../triggers/triggers';
import { findRelated } from './findRelated';
import { EMPTY_PAGE, findNewMatches, searchNews, warmSearch } from './searchNews';

/** Few instances that each serve many calls, because every instance fills a cache of its own. */
const SIZING: Sizing = { memory: '1GiB', timeoutSeconds: 30, concurrency: 20, maxInstances: 5 };

export const search = publicCallable(searchContract, SIZING, async (request, { now }) => {
  if (request) return searchNews(request, now);
  await warmSearch();
  return EMPTY_PAGE;
});

/** Apart from `search`, since it is called far more often and needs only the last day's shards. */
export const newMatches = publicCallable(
  newMatchesContract,
  { ...SIZING, memory: '512MiB' },
  (request, { now }) => findNewMatches(request, now),
);

export const related = publicCallable(relatedContract, SIZING, async (request) => ({
  articles: await findRelated(request),
}));
