import {
  articleSchema,
  DAY,
  RELATED_STORY_COUNT,
  type Article,
  type RelatedRequest,
} from '@vrelo/core';
import { escapeRegExp, orderBy, uniqBy } from 'es-toolkit';
import { refs } from '../db/refs';
import { readArticles } from '../news/readArticles';
import { articleTermsOf } from '../topics/articleTerms';
import { linkKeyOf } from '../topics/linkKey';
import { RELATED_SIMILARITY, similarityTo } from '../topics/similarity';
import { titleLineOf, type Entry } from './entry';
import { openArchive } from './openArchive';
import { anyStemOf } from './Query';
import { instanceShelf } from './ShardShelf';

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
const oneOfEachStory = (entries: readonly Entry[]) =>
  uniqBy(
    uniqBy(entries, ({ id, topicId }) => topicId ?? id),
    titleLineOf,
  );

/** The newest of the article's topic, then similar stories. It gives fewer rather than unrelated. */
export async function findRelated({
  articleId,
  hiddenSourceIds,
}: RelatedRequest): Promise<Article[]> {
  const [{ shards, shownSourceIds }, [article]] = await Promise.all([
    openArchive(instanceShelf, hiddenSourceIds),
    readArticles([{ id: articleId }]),
  ]);
  if (!article) return [];

  const { topicId, publishedAt } = article;
  const isOffered = ({ id, sourceId }: Article | Entry) =>
    id !== articleId && shownSourceIds.has(sourceId);
  const members = topicId === null ? [] : await readNewestOfTopic(topicId, isOffered);
  const room = RELATED_STORY_COUNT - members.length;
  if (room === 0) return members;

  const isNear = (from: number, to = from) =>
    from <= publishedAt + REACH && to >= publishedAt - REACH;
  const nearShards = shards.filter(({ oldest, newest }) => isNear(oldest, newest));
  const others = (await Promise.all(nearShards.map((shard) => instanceShelf.entriesOf(shard))))
    .flat()
    .filter((entry) => isOffered(entry) && isNear(entry.publishedAt))
    .filter((entry) => topicId === null || entry.topicId !== topicId);
  const similar = oneOfEachStory(similarEntries(article, others)).slice(0, room);
  return [...members, ...(await readArticles(similar))];
}

/** Those of `entries` that resemble the article, the closest first. */
export function similarEntries(
  { title, summary }: Pick<Article, 'title' | 'summary'>,
  entries: readonly Entry[],
): Entry[] {
  const terms = articleTermsOf(title, summary);
  const tellingStems = terms.title.split(' ').filter((stem) => linkKeyOf(stem) !== null);
  const tellingStem = new RegExp(anyStemOf(tellingStems.map(escapeRegExp)));
  const similarityOf = similarityTo(terms);
  const measured = entries.flatMap((entry) => {
    const titleLine = titleLineOf(entry);
    if (!tellingStem.test(titleLine)) return [];
    const other = { title: titleLine, summary: entry.line.slice(entry.summaryStart), names: '' };
    const similarity = similarityOf(other);
    return similarity >= RELATED_SIMILARITY ? [{ entry, similarity }] : [];
  });
  return orderBy(measured, ['similarity'], ['desc']).map(({ entry }) => entry);
}
