import { articleFields, oldestFirst, type Article, type EventChange } from '@vrelo/core';
import { compact, uniq } from 'es-toolkit';
import { refs } from '../db/refs';
import { joinEvents, partReport } from '../news/editArticles';
import { readArticles } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { mostTypical } from '../topics/similarity';

const reportSchema = articleFields.pick({
  id: true,
  eventId: true,
  sourceId: true,
  publishedAt: true,
});
type Report = Pick<Article, keyof typeof reportSchema.shape>;

function withSourcesOf(reports: readonly Report[], article: Article): Article {
  const own = [article, ...reports.filter(({ eventId }) => eventId === article.eventId)];
  return { ...article, eventSourceIds: uniq(own.sort(oldestFirst).map((it) => it.sourceId)) };
}

/** Gives a page of articles the sources of their whole events, later reports' too. */
export async function withEventSources(articles: readonly Article[]): Promise<Article[]> {
  if (articles.length === 0) return [];
  const { docs } = await refs.articles
    .where('eventId', 'in', uniq(articles.map(({ eventId }) => eventId)))
    .select(...reportSchema.keyof().options)
    .get();
  const reports = compact(docs.map((doc) => reportSchema.safeParse(doc.data()).data));
  return articles.map((article) => withSourcesOf(reports, article));
}

/** One article for each event: the one that an editor flagged, or else the most typical. */
export async function readEventCards(events: readonly (readonly Row[])[]): Promise<Article[]> {
  const cards = events.map(
    (reports) => reports.find((it) => it.isBreaking || it.isTop) ?? mostTypical(reports),
  );
  return (await readArticles(compact(cards))).map((card) => withSourcesOf(events.flat(), card));
}

export async function applyEventChange(change: EventChange, now: number): Promise<null> {
  if (change.action === 'part') await partReport(change.articleId, now);
  else await joinEvents(change.id, change.intoId, now);
  return null;
}
