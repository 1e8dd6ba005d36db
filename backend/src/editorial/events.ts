import type { Article, EventChange } from '@vrelo/core';
import { compact, uniq } from 'es-toolkit';
import { joinEvents, partReport } from '../news/editArticles';
import { readArticles } from '../news/readNews';
import type { Shard } from '../news/shards/manifest';
import type { Row } from '../news/shards/row';
import { shardCache } from '../news/shards/ShardCache';
import { LINK_WINDOW } from '../topics/RecentNews';
import { mostTypical } from '../topics/similarity';

/** Gives articles the sources of their whole events, which only the newest reports store. */
export async function withEventSources(articles: readonly Article[], shards: readonly Shard[]) {
  const eventIds = new Set(articles.map(({ eventId }) => eventId));
  const mayHoldLater = ({ oldest, newest }: Shard) =>
    articles.some(
      ({ publishedAt }) => newest >= publishedAt && oldest <= publishedAt + LINK_WINDOW,
    );
  const reports: Row[] = [];
  for (const shard of shards.filter(mayHoldLater))
    reports.push(
      ...(await shardCache.rowsOf(shard)).filter(({ eventId }) => eventIds.has(eventId)),
    );
  return articles.map((article) => {
    const { eventSourceIds } =
      reports.find(({ eventId }) => eventId === article.eventId) ?? article;
    return { ...article, eventSourceIds };
  });
}

/** Of each event's reports, newest first: the one that an editor flagged, or else the most typical. */
export async function readEventCards(events: readonly (readonly Row[])[]): Promise<Article[]> {
  const cards = events.map(
    (reports) => reports.find((it) => it.isBreaking || it.isTop) ?? mostTypical(reports),
  );
  return (await readArticles(compact(cards))).map((card) => {
    const reports = events.flat().filter(({ eventId }) => eventId === card.eventId);
    return { ...card, eventSourceIds: uniq(reports.reverse().map(({ sourceId }) => sourceId)) };
  });
}

export async function applyEventChange(change: EventChange, now: number): Promise<null> {
  if (change.action === 'part') await partReport(change.articleId, now);
  else await joinEvents(change.id, change.intoId, now);
  return null;
}
