import { join } from 'node:path';
import { DAY, MINUTE, oldestFirst } from '@vrelo/core';
import { memoize } from 'es-toolkit';
import * as z from 'zod';
import { articleTermsOf } from '../../src/topics/articleTerms';
import type { FreshRow } from '../../src/topics/RecentNews';
import { cleanHeadline } from '../cleanHeadline';
import { readJsonLines } from '../jsonLines';

/** An article with its true event and matter, or nulls where they are unknown. */
export interface Headline extends FreshRow {
  readonly title: string;
  readonly summary: string;
  readonly event: string | null;
  readonly matter: string | null;
}

export interface Pair {
  readonly a: Headline;
  readonly b: Headline;
  readonly label: 'same' | 'different';
}

export interface Corpus {
  /** Unlabelled, oldest first. */
  readonly stream: readonly Headline[];
  /** Runs of labelled days, each oldest first. */
  readonly blocks: readonly (readonly Headline[])[];
  readonly pairs: readonly Pair[];
}

const PAIR_TIME = Date.parse('2022-01-01T12:00:00Z');
const PORTALS_WITHOUT_CLOCK = 0.3;

let serial = 0;

const headlineSchema = z
  .object({
    portal: z.string(),
    title: z.string(),
    summary: z.string().nullable(),
    publishedAt: z.iso.datetime().transform(Date.parse),
    event: z.string().nullable().default(null),
    story: z.string().nullable().default(null),
  })
  .transform(({ portal, publishedAt, event, story, ...text }): Headline => {
    const { title, summary } = cleanHeadline(text);
    const row = { id: String(++serial), sourceId: portal, publishedAt };
    return { ...row, title, summary, terms: articleTermsOf(title, summary), event, matter: story };
  });

const pairSchema = z.object({
  a: headlineSchema,
  b: headlineSchema,
  label: z.enum(['same', 'different']),
});

/** Reads the folder named on the command line. */
export async function readCorpus(folder = process.argv[2]): Promise<Corpus> {
  if (folder === undefined) {
    console.error('Name the folder of headlines: see docs/topics.md.');
    process.exit(2);
  }
  const read = async (name: string) =>
    (await readJsonLines(join(folder, name), headlineSchema)).sort(oldestFirst);

  const labelled = await read('events.jsonl.gz');
  const starts = labelled.flatMap(({ publishedAt }, index) =>
    publishedAt - (labelled[index - 1]?.publishedAt ?? 0) > DAY ? index : [],
  );
  return {
    blocks: starts.map((start, index) => labelled.slice(start, starts[index + 1])),
    stream: await read('stream.jsonl.gz'),
    pairs: await readJsonLines(join(folder, 'pairs.jsonl'), pairSchema),
  };
}

/** The two articles as all the news there is, from two sources and half an hour apart. */
export function headlinesOfPair({ a, b, label }: Pair): Headline[] {
  return [a, b].map((headline, index) => {
    const event = label === 'same' ? 'shared' : String(index);
    const publishedAt = PAIR_TIME + index * 30 * MINUTE;
    return { ...headline, sourceId: String(index), publishedAt, event, matter: event };
  });
}

/** A share of the articles, in which some portals give only dates, as on a small installation. */
export function thinned(
  block: readonly Headline[],
  share: number,
  random: () => number,
): Headline[] {
  const hasClock = memoize<(sourceId: string) => boolean>(() => random() >= PORTALS_WITHOUT_CLOCK);
  return block
    .filter(() => random() < share)
    .map((it) =>
      hasClock(it.sourceId) ? it : { ...it, publishedAt: it.publishedAt - (it.publishedAt % DAY) },
    )
    .sort(oldestFirst);
}
