import type { ArticleChange, ArticleFilter } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { editArticle, removeArticle } from '../news/editArticles';
import { openNews, readArticles, readTopics } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { Query, textLineOf } from '../search/Query';
import { scanShards } from '../search/scanShards';
import { shardCache } from '../news/shards/ShardCache';

export async function articlePage({ query: text, category, sourceId, flag, after }: ArticleFilter) {
  const query = text ? new Query(text) : null;
  const isWanted = (row: Row) =>
    (!category || row.category === category) &&
    (!sourceId || row.sourceId === sourceId) &&
    (!flag || row[flag]) &&
    (!query || query.matches(textLineOf(row)));

  const { shards } = await openNews();
  const { page, next } = await scanShards(shardCache, shards, after ?? null, isWanted);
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
