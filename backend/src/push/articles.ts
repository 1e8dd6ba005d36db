import { sourceSchema, type Article } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { parseDocuments } from '../db/badDocuments';
import { db, readAll } from '../db/firestore';
import { refs } from '../db/refs';
import { readArticles } from '../news/readNews';

export interface SourcedArticle extends Article {
  sourceName: string;
  isSourceEnabled: boolean;
}

/** Those of the articles that are still stored, as they are now. */
export async function readSourcedArticles(ids: readonly string[]): Promise<SourcedArticle[]> {
  const articles = await readArticles(ids.map((id) => ({ id })));
  const sourceRefs = uniq(articles.map((it) => it.sourceId)).map((id) => refs.sources.doc(id));
  const sources = await parseDocuments(await readAll(db, sourceRefs), sourceSchema);
  return articles.flatMap((article) => {
    const source = sources.find(({ id }) => id === article.sourceId);
    return source ? { ...article, sourceName: source.name, isSourceEnabled: source.enabled } : [];
  });
}
