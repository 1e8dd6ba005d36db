import {
  DAY,
  HOME_TIME_ZONE,
  HOUR,
  ingestionReportSchema,
  pickHome,
  pushRecordSchema,
  scoreStories,
  type Article,
  type Desk,
  type Language,
} from '@vrelo/core';
import { compact, groupBy, mapValues, orderBy, uniqBy } from 'es-toolkit';
import { parseDocument, parseDocuments } from '../db/badDocuments';
import { refs } from '../db/refs';
import { digestContent } from '../digest/digestMail';
import { readEdition } from '../digest/edition';
import { localDay } from '../localDay';
import { readArticles, readFrontPage, readRowsSince } from '../news/readNews';
import type { Row } from '../news/shards/row';
import { readTopicTitles } from './articles';
import { readEventCards } from './events';

const RISING_COUNT = 5;

export async function deskAt(now: number): Promise<Desk> {
  const [{ candidates, sources }, pushTimes, report] = await Promise.all([
    readFrontPage(),
    readPushTimes(now - DAY),
    refs.lastIngestion.get(),
  ]);
  const { breaking, topStories } = pickHome(candidates, now);
  const scored = scoreStories(candidates, now);
  const top = topStories.flatMap((story) => scored.filter(({ card }) => card === story));
  const rising = await readRising(new Set(sources.map(({ id }) => id)), now);

  const cards = compact([breaking, ...[...top, ...rising].map(({ card }) => card)]);
  const withTopicTitle = await readTopicTitles(cards);
  const entryOf = (card: Article) => ({
    article: withTopicTitle(card),
    pushedAt: pushTimes.get(card.eventId) ?? null,
  });
  return {
    banner: breaking && entryOf(breaking),
    topStories: top.map(({ card, points }) => ({ ...entryOf(card), points })),
    rising: rising.map(({ card, gained }) => ({ ...entryOf(card), gained })),
    lastIngestionAt: (await parseDocument(report, ingestionReportSchema))?.startedAt ?? null,
  };
}

const countSources = (reports: readonly Row[]) => uniqBy(reports, (it) => it.sourceId).length;

/** The events that most sources first reported in the last hour. One source alone is no rise. */
async function readRising(sourceIds: ReadonlySet<string>, now: number) {
  const rows = (await readRowsSince(now - DAY)).filter(({ sourceId }) => sourceIds.has(sourceId));
  const isOlder = ({ publishedAt }: Row) => now - publishedAt >= HOUR;
  const events = mapValues(
    groupBy(rows, ({ eventId }) => eventId),
    (reports) => {
      const total = countSources(reports);
      return { reports, total, gained: total - countSources(reports.filter(isOlder)) };
    },
  );
  const gaining = Object.values(events).filter(({ total, gained }) => total > 1 && gained > 0);
  const rising = orderBy(gaining, ['gained', 'total'], ['desc', 'desc']).slice(0, RISING_COUNT);
  const cards = await readEventCards(rising.map(({ reports }) => reports));
  return cards.map((card) => ({ card, gained: events[card.eventId]?.gained ?? 0 }));
}

/** By event id, the time of the editors' latest push since `start`. */
async function readPushTimes(start: number): Promise<Map<string, number | undefined>> {
  const { docs } = await refs.pushes
    .where('kind', '==', 'breaking')
    .where('sentAt', '>=', start)
    .orderBy('sentAt', 'desc')
    .get();
  const pushes = await parseDocuments(docs, pushRecordSchema);
  const articles = await readArticles(pushes.map(({ articleId }) => ({ id: articleId })));
  return new Map(
    uniqBy(articles, ({ eventId }) => eventId).map(({ id, eventId }) => [
      eventId,
      pushes.find(({ articleId }) => articleId === id)?.sentAt,
    ]),
  );
}

/** Its unsubscribe link leads nowhere, since each reader has their own. */
export async function previewDigest(language: Language, now: number) {
  const edition = await readEdition(now);
  if (edition.length === 0) return null;
  const { date } = localDay(now, HOME_TIME_ZONE);
  const { subject, html } = digestContent(edition, { language, date, link: 'about:blank' });
  return { subject, html };
}
