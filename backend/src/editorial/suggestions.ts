import {
  articleSchema,
  DAY,
  TOPIC_ARCHIVE_AGE,
  type Suggestion,
  type SuggestionAnswer,
} from '@vrelo/core';
import { compact, groupBy, orderBy } from 'es-toolkit';
import { parseDocuments } from '../db/badDocuments';
import { refs } from '../db/refs';
import {
  acceptSuggestedLink,
  dismissSuggestedLink,
  listSuggestedLinks,
} from '../news/suggestedLinks';
import { readRowsSince, readTopics } from '../news/readNews';
import { rowOf } from '../news/shards/row';
import type { SuggestedLink } from '../topics/linkArticles';
import { RELATED_SIMILARITY, similarityTo } from '../topics/similarity';
import { readTopicTitles } from './articles';
import { tellFollowers } from './changeTopic';
import { readEventCards } from './events';

const SHOWN = 5;
/** A topic or an event is compared by this many of its newest articles. */
const ARTICLES_COMPARED = 12;

type Grouping = 'topicId' | 'eventId';

async function readNewest(field: Grouping, id: string, count: number) {
  const newest = refs.articles.where(field, '==', id).orderBy('publishedAt', 'desc').limit(count);
  return parseDocuments((await newest.get()).docs, articleSchema);
}

async function suggestionOf({ kind, id, topicId }: SuggestedLink): Promise<Suggestion | undefined> {
  if (kind === 'merge') {
    const [topic, other] = await readTopics([topicId, id]);
    return topic && other && { kind, id, topic, other };
  }
  const [[topic], [other]] = await Promise.all([
    readTopics([topicId]),
    readNewest('eventId', id, 1),
  ]);
  return topic && other && { kind, id, topic, other };
}

export async function listSuggestions() {
  const suggestedLinks = await listSuggestedLinks();
  const suggestions = compact(await Promise.all(suggestedLinks.slice(0, SHOWN).map(suggestionOf)));
  return { suggestions, count: suggestedLinks.length };
}

export async function answerSuggestion({ isAccepted, ...link }: SuggestionAnswer, now: number) {
  await (isAccepted ? acceptSuggestedLink : dismissSuggestedLink)(link, now);
  if (isAccepted && link.kind === 'join') await tellFollowers(link.topicId, now);
  return null;
}

/** The topics or events most like this one, among those within `reach` of its newest article. */
async function findSimilar(field: Grouping, ownId: string, reach: number) {
  const own = await readNewest(field, ownId, ARTICLES_COMPARED);
  const time = own[0]?.publishedAt;
  if (time === undefined) return [];
  const similarityOf = similarityTo(...own.map((article) => rowOf(article).terms));
  const rows = await readRowsSince(time - reach, time + reach);
  const others = rows.filter((row) => row[field] !== null && row[field] !== ownId);
  const groups = Object.entries(groupBy(others, (row) => row[field] ?? '')).map(([id, members]) => {
    const terms = members.slice(0, ARTICLES_COMPARED).map((row) => row.terms);
    return { id, members, similarity: similarityOf(...terms) };
  });
  const alike = groups.filter(({ similarity }) => similarity >= RELATED_SIMILARITY);
  return orderBy(alike, ['similarity'], ['desc']).slice(0, SHOWN);
}

export async function similarTopics(topicId: string) {
  const similar = await findSimilar('topicId', topicId, TOPIC_ARCHIVE_AGE);
  return readTopics(similar.map(({ id }) => id));
}

export async function similarEvents(eventId: string) {
  const similar = await findSimilar('eventId', eventId, DAY);
  const cards = await readEventCards(similar.map(({ members }) => members));
  return cards.map(await readTopicTitles(cards));
}
