import {
  DAY,
  RELATED_STORY_COUNT,
  topicAsShown,
  type Article,
  type RelatedRequest,
} from '@vrelo/core';
import { escapeRegExp, orderBy, partition, uniq, uniqBy } from 'es-toolkit';
import { openNews, readArticles, readTopics } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { shardCache } from '../news/shards/ShardCache';
import { stemOf } from '../text/stem';
import { isFiller } from '../text/typing';
import { wordsOf } from '../text/words';
import { articleTermsOf } from '../topics/articleTerms';
import { RELATED_SIMILARITY, similarityTo } from '../topics/similarity';

/** How far before and after an article similar ones are looked for. */
const REACH = 3 * DAY;
/** From here on, two events of a topic are mostly one piece of news that the linker did not fold. */
const REWORDING_SIMILARITY = 0.6;

/** One row for each story that resembles the article, the closest first. */
function similarStories(
  { title, publishedAt }: Article,
  rows: readonly Row[],
  similarityOf: ReturnType<typeof similarityTo>,
): Row[] {
  const subject = wordsOf(title).filter((word) => !isFiller(word));
  const anyWord = new RegExp(
    `(?:^| )(?:${subject.map(stemOf).map(escapeRegExp).join('|')})(?: |$)`,
  );
  const similar = rows
    .filter((row) => Math.abs(row.publishedAt - publishedAt) <= REACH)
    .filter(({ terms }) => anyWord.test(terms.title))
    .map((row) => ({ row, similarity: similarityOf(row.terms) }))
    .filter(({ similarity }) => similarity >= RELATED_SIMILARITY);
  const closest = orderBy(similar, ['similarity'], ['desc']).map(({ row }) => row);
  const stories = uniqBy(closest, ({ topicId, eventId }) => topicId ?? eventId);
  return uniqBy(stories, ({ terms }) => terms.title);
}

/**
 * The newest report of each other event in the article's topic, then rewordings of these and of its
 * own news, then similar stories. It gives fewer rather than unrelated ones.
 */
export async function findRelated({
  articleId,
  hiddenSourceIds,
}: RelatedRequest): Promise<Article[]> {
  const [{ shards, shownSourceIds }, [article]] = await Promise.all([
    openNews(hiddenSourceIds),
    readArticles([{ id: articleId }]),
  ]);
  if (!article) return [];

  const { eventId, topicId, publishedAt } = article;
  const [topic] = await readTopics(topicId ? [topicId] : []);
  const events = topic ? topicAsShown(topic, (id) => shownSourceIds.has(id)).events : [];
  const spans = [
    { firstAt: publishedAt - REACH, lastAt: publishedAt + REACH },
    ...events.filter(({ id }) => id !== eventId).slice(0, RELATED_STORY_COUNT),
  ];
  const needed = shards.filter(({ oldest, newest }) =>
    spans.some(({ firstAt, lastAt }) => oldest <= lastAt && newest >= firstAt),
  );
  const rows = (await Promise.all(needed.map((shard) => shardCache.rowsOf(shard))))
    .flat()
    .filter(({ id, sourceId }) => id !== articleId && shownSourceIds.has(sourceId));

  const [own, others] = partition(rows, (row) =>
    topicId ? row.topicId === topicId : row.eventId === eventId,
  );
  const similarityOf = similarityTo(articleTermsOf(article.title, article.summary));
  const developments = uniqBy(own, (row) => row.eventId).filter(
    (row) => row.eventId !== eventId && similarityOf(row.terms) < REWORDING_SIMILARITY,
  );
  const similar =
    own.length < RELATED_STORY_COUNT ? similarStories(article, others, similarityOf) : [];
  return readArticles(uniq([...developments, ...own, ...similar]).slice(0, RELATED_STORY_COUNT));
}
