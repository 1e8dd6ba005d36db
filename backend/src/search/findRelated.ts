import {
  articleSchema,
  DAY,
  RELATED_STORY_COUNT,
  type Article,
  type RelatedRequest,
} from '@vrelo/core';
import { escapeRegExp, orderBy, uniqBy } from 'es-toolkit';
import { refs } from '../db/refs';
import { openNews, readArticles } from '../news/readNews';
import { articleTermsOf } from '../topics/articleTerms';
import { linkKeyOf } from '../topics/linkKey';
import { RELATED_SIMILARITY, similarityTo } from '../topics/similarity';
import type { Row } from '../news/shards/row';
import { anyStemOf, titleLineOf } from './Query';
import { shardCache } from '../news/shards/ShardCache';

/** How far before and after an article similar ones are looked for. */
const REACH = 3 * DAY;

/** Reads on past hidden sources' articles, until it has enough or the topic ends. */
async function readNewestOfTopic(topicId: string, isOffered: (article: Article) => boolean) {
  const batchSize = RELATED_STORY_COUNT + 1;
  let batch = refs.articles
    .where('topicId', '==', topicId)
    .orderBy('publishedAt', 'desc')
    .limit(batchSize);
  const members: Article[] = [];
  while (members.length < RELATED_STORY_COUNT) {
    const { docs } = await batch.get();
    members.push(...docs.map((it) => articleSchema.parse(it.data())).filter(isOffered));
    if (docs.length < batchSize) break;
    batch = batch.startAfter(docs.at(-1));
  }
  return members.slice(0, RELATED_STORY_COUNT);
}

/** Five portals' reports of one other event would be one story five times. */
const oneOfEachStory = (rows: readonly Row[]) =>
  uniqBy(
    uniqBy(rows, ({ id, topicId }) => topicId ?? id),
    titleLineOf,
  );

/** The newest of the article's topic, then similar stories. It gives fewer rather than unrelated. */
export async function findRelated({
  articleId,
  hiddenSourceIds,
}: RelatedRequest): Promise<Article[]> {
  const [{ shards, shownSourceIds }, [article]] = await Promise.all([
    openNews(hiddenSourceIds),
    readArticles([{ id: articleId }]),
  ]);
  if (!article) return [];

  const { topicId, publishedAt } = article;
  const isOffered = ({ id, sourceId }: Article | Row) =>
    id !== articleId && shownSourceIds.has(sourceId);
  const members = topicId === null ? [] : await readNewestOfTopic(topicId, isOffered);
  const room = RELATED_STORY_COUNT - members.length;
  if (room === 0) return members;

  const isNear = (from: number, to = from) =>
    from <= publishedAt + REACH && to >= publishedAt - REACH;
  const nearShards = shards.filter(({ oldest, newest }) => isNear(oldest, newest));
  const others = (await Promise.all(nearShards.map((shard) => shardCache.rowsOf(shard))))
    .flat()
    .filter((row) => isOffered(row) && isNear(row.publishedAt))
    .filter((row) => topicId === null || row.topicId !== topicId);
  const similar = oneOfEachStory(similarRows(article, others)).slice(0, room);
  return [...members, ...(await readArticles(similar))];
}

/** Those of `rows` that resemble the article, the closest first. */
export function similarRows(
  { title, summary }: Pick<Article, 'title' | 'summary'>,
  rows: readonly Row[],
): Row[] {
  const terms = articleTermsOf(title, summary);
  const tellingStems = terms.title.split(' ').filter((stem) => linkKeyOf(stem) !== null);
  const tellingStem = new RegExp(anyStemOf(tellingStems.map(escapeRegExp)));
  const similarityOf = similarityTo(terms);
  const measured = rows.flatMap((row) => {
    if (!tellingStem.test(titleLineOf(row))) return [];
    const similarity = similarityOf(row.terms);
    return similarity >= RELATED_SIMILARITY ? [{ row, similarity }] : [];
  });
  return orderBy(measured, ['similarity'], ['desc']).map(({ row }) => row);
}
