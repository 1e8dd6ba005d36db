import { listArticlesContract, type ArticleCursor } from '@vrelo/core';
import * as z from 'zod';

const { query, category, sourceId, flag, after } = listArticlesContract.request.shape;

const filterSchema = z.object({
  query: query.catch(undefined),
  category: category.catch(undefined),
  sourceId: sourceId.catch(undefined),
  flag: flag.catch(undefined),
});

export const writeCursor = ({ publishedAt, id }: ArticleCursor) => `${publishedAt}_${id}`;

function readCursor(text: string) {
  const [, time, id] = /^(\d+)_(.+)$/.exec(text) ?? [];
  return after.safeParse({ publishedAt: Number(time), id }).data;
}

/** The filters in an address, and a cursor for each page turned. What is garbled is left out. */
export function readArticleView(params: URLSearchParams) {
  return {
    filter: filterSchema.parse(Object.fromEntries(params)),
    trail: params.getAll('after').flatMap((text) => readCursor(text) ?? []),
  };
}
