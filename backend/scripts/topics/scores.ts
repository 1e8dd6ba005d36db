import { groupBy, sum, sumBy } from 'es-toolkit';
import { Linker } from '../../src/topics/Linker';
import { likelihoodOf, type Networks, type Vocabulary } from '../../src/topics/model';
import type { Headline } from './corpus';
import { commonestOf } from './learn';

export interface Linked extends Headline {
  readonly eventId: string;
  readonly topicId: string | null;
}

type Field = 'event' | 'matter' | 'eventId' | 'topicId';
/** A count, and what it is a share of. */
type Share = readonly [number, number];
export type Scores = Record<string, Share>;

export function linkAll(
  headlines: readonly Headline[],
  vocabulary: Vocabulary,
  networks: Networks,
): Linked[] {
  const linker = new Linker(vocabulary, (question, measures) =>
    likelihoodOf(networks[question], measures),
  );
  return headlines
    .map((headline) => ({ headline, event: linker.link(headline) }))
    .map(({ headline, event: { id, whole } }) => ({
      ...headline,
      eventId: id,
      topicId: whole.kind === 'topic' ? whole.id : null,
    }));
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
