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
import { publicFirestore } from './backend';
import { noteFetched } from './fetchedArticles';
import { validArticles, validItemsOf } from './schemas';

/** The articles that have this value in this field. */
export interface Scope {
  field: 'category' | 'topicId' | 'sourceId' | 'eventId';
  value: string;
}

export interface Page {
  articles: Article[];
  /** What the next page starts after. Null on the last page. */
  next: ArticleCursor | null;
}

const validCursors = validItemsOf(
  articleFields.pick({ publishedAt: true }).extend({ id: z.string() }),
);

async function readDocuments(...constraints: QueryConstraint[]): Promise<unknown[]> {
  const articles = collection(publicFirestore, PATHS.articles);
  const { docs } = await getDocs(query(articles, ...constraints, limit(PAGE_SIZE)));
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}

export async function fetchPage(scope: Scope | null, after: ArticleCursor | null): Promise<Page> {
  const documents = await readDocuments(
    ...(scope ? [where(scope.field, '==', scope.value)] : []),
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(after.publishedAt, after.id)] : []),
  );
  // Invalid documents still fill the page and move the cursor, or they would end the list early.
  const isFull = documents.length === PAGE_SIZE;
  return {
    articles: noteFetched(validArticles.parse(documents)),
    next: (isFull ? validCursors.parse(documents).at(-1) : null) ?? null,
  };
}

/** Those that still exist, of at most a page of ids. */
export async function fetchArticles(ids: string[]): Promise<Article[]> {
  return noteFetched(validArticles.parse(await readDocuments(where(documentId(), 'in', ids))));
}

/** The id may come from a link, and so be anything. */
export async function fetchArticle(id: string): Promise<Article | null> {
  if (!idSchema.safeParse(id).success) return null;
  const [article] = await fetchArticles([id]);
  return article ?? null;
}
