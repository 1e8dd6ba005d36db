import {
  newMatchesContract,
  relatedContract,
  searchContract,
  type Article,
  type Match,
  type NewMatchesRequest,
  type RelatedRequest,
  type SearchPage,
  type SearchRequest,
} from '@vrelo/core';
import { callFunction } from './backend';

export function fetchSearchPage(request: SearchRequest): Promise<SearchPage> {
  return callFunction(searchContract, request);
}

export function fetchNewMatches(request: NewMatchesRequest): Promise<Match[][]> {
  return callFunction(newMatchesContract, request);
}

export function warmSearch(): Promise<unknown> {
  return callFunction(searchContract, null);
}

export async function fetchRelatedStories(request: RelatedRequest): Promise<Article[]> {
  return (await callFunction(relatedContract, request)).articles;
}
