import type { ArticleChange, ArticleFilter } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { editArticle, removeArticle } from '../news/editArticle';
import { readArticles } from '../news/readArticles';
import { readTopics } from '../news/readTopics';
import type { Entry } from '../search/entry';
import { openArchive } from '../search/openArchive';
import { Query } from '../search/Query';
import { scanShards } from '../search/scanShards';
import { instanceShelf } from '../search/ShardShelf';

export async function articlePage({ query: text, category, sourceId, flag, after }: ArticleFilter) {
  const query = text ? new Query(text) : null;
  const isWanted = (entry: Entry) =>
    (!category || entry.category === category) &&
    (!sourceId || entry.sourceId === sourceId) &&
    (!flag || entry[flag]) &&
    (!query || query.matches(entry.line));

  const { shards } = await openArchive(instanceShelf);
  const { page, next } = await scanShards(instanceShelf, shards, after ?? null, isWanted);
  const found = await readArticles(page);
  const topics = await readTopics(uniq(found.flatMap(({ topicId }) => topicId ?? [])));
  const articles = found.map((article) => ({
    ...article,
    topicTitle: topics.find(({ id }) => id === article.topicId)?.title ?? null,
  }));
  return { articles, next };
}

export async function applyArticleChange(change: ArticleChange, now: number): Promise<null> {
  if (change.action === 'edit') await editArticle(change.id, change.choices, now);
  else await removeArticle(change.id, now);
  return null;
}
