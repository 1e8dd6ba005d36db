import { sourceSchema } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { readArticles } from '../news/readNews';
import { db } from '../db/firestore';
import { readAll } from '../db/readAll';
import { refs } from '../db/refs';
import type { Story } from './wording';

/** Those of the articles that are still stored, as they are now. */
export async function readStories(
  articleIds: readonly string[],
): Promise<(Story & { isSourceEnabled: boolean })[]> {
  const articles = await readArticles(articleIds.map((id) => ({ id })));
  const sourceRefs = uniq(articles.map((it) => it.sourceId)).map((id) => refs.sources.doc(id));
  const sources = (await readAll(db, sourceRefs)).map((it) => sourceSchema.parse(it.data()));
  return articles.flatMap((article) => {
    const source = sources.find(({ id }) => id === article.sourceId);
    return source ? { ...article, sourceName: source.name, isSourceEnabled: source.enabled } : [];
  });
}
