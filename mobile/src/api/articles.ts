import {
  articleFields,
  idSchema,
  PAGE_SIZE,
  PATHS,
  type Article,
  type ArticleCursor,
} from '@vrelo/core';
import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import * as z from 'zod';
import { categoryOfList, topicOfList, type ListKey } from '@/lists/listKey';
import type { Page } from '@/lists/newsServer';
import { publicFirestore } from './firestore';
import { validArticles, validItemsOf } from './schemas';

const validCursors = validItemsOf(
  articleFields.pick({ publishedAt: true }).extend({ id: z.string() }),
);

async function readDocuments(...constraints: QueryConstraint[]): Promise<unknown[]> {
  const articles = collection(publicFirestore, PATHS.articles);
  const { docs } = await getDocs(query(articles, ...constraints, limit(PAGE_SIZE)));
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}

export async function fetchPage(key: ListKey, after: ArticleCursor | null): Promise<Page> {
  const category = categoryOfList(key);
  const topicId = topicOfList(key);
  const documents = await readDocuments(
    ...(category ? [where('category', '==', category)] : []),
    ...(topicId ? [where('topicId', '==', topicId)] : []),
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(after.publishedAt, after.id)] : []),
  );
  // Invalid documents still fill the page and move the cursor, or they would end the list early.
  const isFull = documents.length === PAGE_SIZE;
  return {
    articles: validArticles.parse(documents),
    next: (isFull ? validCursors.parse(documents).at(-1) : null) ?? null,
  };
}

/** Those that still exist, of at most a page of ids. */
export async function fetchArticles(ids: string[]): Promise<Article[]> {
  return validArticles.parse(await readDocuments(where(documentId(), 'in', ids)));
}

/** The id may come from a link, and so be anything. */
export async function fetchArticle(id: string): Promise<Article | null> {
  if (!idSchema.safeParse(id).success) return null;
  const [article] = await fetchArticles([id]);
  return article ?? null;
}
