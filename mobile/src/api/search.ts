import {
  relatedContract,
  searchContract,
  type Article,
  type RelatedRequest,
  type SearchPage,
  type SearchRequest,
} from '@vrelo/core';
import { callFunction } from './backend';

export function fetchSearchPage(request: SearchRequest): Promise<SearchPage> {
  return callFunction(searchContract, request);
}

export function warmSearch(): Promise<unknown> {
  return callFunction(searchContract, null);
}

export async function fetchRelatedStories(request: RelatedRequest): Promise<Article[]> {
  return (await callFunction(relatedContract, request)).articles;
}
