import { compact, countBy, groupBy, maxBy, sum, sumBy } from 'es-toolkit';
import { Linker, type Judge } from '../../src/topics/Linker';
import type { Vocabulary } from '../../src/topics/model';
import { RecentNews } from '../../src/topics/RecentNews';
import type { Headline } from './corpus';

export interface Linked extends Headline {
  readonly eventId: string;
  readonly topicId: string | null;
}

type Field = 'event' | 'matter' | 'eventId' | 'topicId';
/** A count, and what it is a share of. */
type Share = readonly [number, number];
export type Scores = Record<string, Share>;

/** Links headlines that come oldest first. */
export function linkAll(
  headlines: readonly Headline[],
  vocabulary: Vocabulary,
  judge: Judge,
): Linked[] {
  const news = new RecentNews(vocabulary);
  const linker = new Linker(news, judge);
  const arrivals = headlines.map((headline) => ({ headline, report: news.reportOf(headline) }));
  for (const { report } of arrivals) linker.link(report);
  return arrivals.map(({ headline, report: { event } }) => ({
    ...headline,
    eventId: event.id,
    topicId: event.topicId,
  }));
}

/** The commonest of some labels, or null if none is known. */
export function commonestOf(labels: readonly (string | null | undefined)[]): string | null {
  return maxBy(Object.entries(countBy(compact(labels), String)), ([, count]) => count)?.[0] ?? null;
}

/** A row without the field stands alone. */
const groupsBy = (rows: readonly Linked[], field: Field) =>
  Object.values(groupBy(rows, (row) => `_${row[field] ?? `alone ${row.id}`}`));

function straysIn(rows: readonly Linked[], found: Field, truth: Field): Share {
  const groups = groupsBy(rows, found).filter(({ length }) => length > 1);
  const total = groups.flat().length;
  const right = sumBy(groups, (group) =>
    Math.max(...groupsBy(group, truth).map((it) => it.length)),
  );
  return [total - right, total];
}

function followUpsIn(rows: readonly Linked[]): Share {
  const joined = groupsBy(rows, 'matter').flatMap((matter) => {
    const topics = groupsBy(matter, 'event').map((it) => commonestOf(it.map((row) => row.topicId)));
    return topics.map((id, index) => Number(id !== null && topics.indexOf(id) < index)).slice(1);
  });
  return [sum(joined), joined.length];
}

/** The measures that docs/topics.md defines, of rows that come oldest first. */
export function scoresOf(linked: readonly Linked[]): Scores {
  const rows = linked.filter(({ event }) => event !== null);
  const events = groupsBy(rows, 'event');
  const cards = sumBy(events, (event) => groupsBy(event, 'eventId').length);
  return {
    'repeats folded': [rows.length - cards, rows.length - events.length],
    'with another event': straysIn(rows, 'eventId', 'event'),
    'with another matter': straysIn(rows, 'eventId', 'matter'),
    'follow-ups joined': followUpsIn(rows),
    'strays in topics': straysIn(rows, 'topicId', 'matter'),
  };
}

/** A pair counts as linked when it shares a topic, as one event or as two. */
export function pairScoresOf([a, b]: readonly Linked[]): Scores {
  const isSame = a?.event === b?.event;
  const isLinked = a?.topicId !== null;
  return {
    'same linked': [Number(isSame && isLinked), Number(isSame)],
    'different linked': [Number(!isSame && isLinked), Number(!isSame)],
  };
}
