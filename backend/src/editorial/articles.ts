import type { Article, ArticleChange, ArticleFilter, ListedArticle } from '@vrelo/core';
import { uniq } from 'es-toolkit';
import { editArticle, removeArticle } from '../news/editArticles';
import { openNews, readArticles, readTopics } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { Query, textLineOf } from '../search/Query';
import { scanShards } from '../search/scanShards';
import { shardCache } from '../news/shards/ShardCache';
import { withEventSources } from './events';

export async function articlePage({ query: text, category, sourceId, flag, after }: ArticleFilter) {
  const query = text ? new Query(text) : null;
  const isWanted = (row: Row) =>
    (!category || row.category === category) &&
    (!sourceId || row.sourceId === sourceId) &&
    (!flag || row[flag]) &&
    (!query || query.matches(textLineOf(row)));

  const { shards } = await openNews();
  const { page, next } = await scanShards(shardCache, shards, after ?? null, isWanted);
  const articles = await withEventSources(await readArticles(page), shards);
  return { articles: articles.map(await readTopicTitles(articles)), next };
}

/** Returns what gives any of these articles its topic's title. */
export async function readTopicTitles(articles: readonly Article[]) {
  const topics = await readTopics(uniq(articles.flatMap(({ topicId }) => topicId ?? [])));
  return (article: Article): ListedArticle => ({
    ...article,
    topicTitle: topics.find(({ id }) => id === article.topicId)?.title ?? null,
  });
}

export async function applyArticleChange(change: ArticleChange, now: number): Promise<null> {
  if (change.action === 'edit') await editArticle(change.id, change.choices, now);
  else await removeArticle(change.id, now);
  return null;
}
