import { parseArgs } from 'node:util';
import { categorySchema, webUrlSchema } from '@vrelo/core';
import * as z from 'zod';
import { featuresOf } from '../../src/categories/features';
import { cleanSummary, cleanTitle } from '../../src/feeds/text/cleanText';
import { readHtml } from '../../src/feeds/text/readHtml';
import { readJsonLines } from '../jsonLines';

const USAGE = 'Arguments: LABELLED.jsonl [--extra LABELLED.jsonl]… [--unlabelled FILE.jsonl]…';

const rowSchema = z.object({
  portal: z.string(),
  url: webUrlSchema,
  title: z.string(),
  summary: z.string().nullish(),
  tags: z.array(z.string()).default([]),
  publishedAt: z.iso.datetime({ offset: true }),
});

const labelSchema = z.object({ category: categorySchema, alsoRight: categorySchema.nullish() });
export type Label = z.infer<typeof labelSchema>;

/** Cleans the text as ingestion does, so that the model learns from what it will be given. */
function sampleOf({ portal, url, tags, publishedAt, ...row }: z.infer<typeof rowSchema>) {
  const title = cleanTitle(row.title);
  const summary = cleanSummary(readHtml(row.summary ?? '').text, title);
  const features = featuresOf({ title, summary, url, tags, feedSection: null, sectionMap: {} });
  return { portal, url, title, day: publishedAt.slice(0, 10), features };
}
export type Sample = ReturnType<typeof sampleOf>;

export interface TrainingData {
  /** A fair draw from the news, and so the only rows that are ever scored. */
  readonly labelled: readonly (Sample & Label)[];
  /** Labelled rows that were picked or written for training. */
  readonly extra: readonly (Sample & Label)[];
  readonly unlabelled: readonly Sample[];
}

function readLabelled(file: string): (Sample & Label)[] {
  const rows = readJsonLines(file, rowSchema.extend(labelSchema.shape));
  if (rows.length === 0) throw new Error(`${file} is empty.`);
  return rows.map(({ category, alsoRight, ...row }) => ({ ...sampleOf(row), category, alsoRight }));
}

/** Reads the files that the command line names, or ends the command with the cause. */
export function readTrainingData(): TrainingData {
  try {
    const files = { type: 'string', multiple: true } as const;
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { extra: files, unlabelled: files },
    });
    if (positionals.length === 0) throw new Error('Name a file of labelled articles.');
    const { extra = [], unlabelled = [] } = values;
    return {
      labelled: positionals.flatMap(readLabelled),
      extra: extra.flatMap(readLabelled),
      unlabelled: unlabelled.flatMap((file) => readJsonLines(file, rowSchema)).map(sampleOf),
    };
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exit(1);
  }
}
