import { articleSchema, listArticlesContract, PATHS, type ArticleFilter } from '@vrelo/core';
import { where } from 'firebase/firestore/lite';
import { callFunction } from './callFunction';
import { readDocument, readPage, type Cursor } from './documents';

export async function readArticlePage(filter: ArticleFilter, after: Cursor | null) {
  const { articles, next } = await callFunction(listArticlesContract, {
    ...filter,
    after: after && { publishedAt: after.value, id: after.id },
  });
  return { rows: articles, next: next && { value: next.publishedAt, id: next.id } };
}

export const readArticle = (id: string) => readDocument(`${PATHS.articles}/${id}`, articleSchema);

/** A page of a topic's articles, or of an event's. */
export function readMemberPage(field: 'topicId' | 'eventId', id: string, after: Cursor | null) {
  const filters = [where(field, '==', id)];
  return readPage(
    { path: PATHS.articles, schema: articleSchema, newestBy: 'publishedAt', filters },
    after,
  );
}
