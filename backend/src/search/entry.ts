import type { Row } from '../news/shards/row';
import { lineOf } from './Query';

/** A shard's row, cut down to what search needs, since an instance holds 90 days of them. */
export interface Entry extends Omit<
  Row,
  'terms' | 'eventId' | 'eventSourceIds' | 'contentHash' | 'sourceCount' | 'isKeptApart'
> {
  /** The stems of the title, then those of the summary. */
  readonly line: string;
  readonly summaryStart: number;
}

export function entryOf(row: Row): Entry {
  const { id, sourceId, publishedAt, category, topicId, isBreaking, isTop, terms } = row;
  const line = lineOf([terms.title, terms.summary]);
  const summaryStart = terms.title.length + 2;
  return { id, sourceId, publishedAt, category, topicId, isBreaking, isTop, line, summaryStart };
}

export const titleLineOf = ({ line, summaryStart }: Entry) => line.slice(0, summaryStart);
