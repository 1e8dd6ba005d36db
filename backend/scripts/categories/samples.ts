import { hash } from 'node:crypto';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { categorySchema, webUrlSchema } from '@vrelo/core';
import * as z from 'zod';
import { featuresOf } from '../../src/categories/features';
import { cleanHeadline } from '../cleanHeadline';
import { readJsonLines } from '../jsonLines';

const USAGE = 'Arguments: LABELLED.jsonl… [--unlabelled FILE.jsonl]…';
const URL_HASH_LENGTH = 10;

const rowSchema = z.object({
  portal: z.string(),
  url: webUrlSchema,
  title: z.string(),
  summary: z.string().nullish(),
  tags: z.array(z.string()).default([]),
  publishedAt: z.string().nullish(),
});

const labelSchema = z.object({ category: categorySchema, alsoRight: categorySchema.nullish() });
export type Label = z.infer<typeof labelSchema>;

const pickedSchema = labelSchema.extend({ urlHash: z.string().length(URL_HASH_LENGTH) });
const inventedSchema = labelSchema.extend({ title: z.string(), summary: z.string() });

function sampleOf({ portal, url, tags, publishedAt, ...row }: z.infer<typeof rowSchema>) {
  const { title, summary } = cleanHeadline(row);
  const features = featuresOf({ title, summary, url, tags, feedSection: null, sectionMap: {} });
  return {
    portal,
    url,
    title,
    summary,
    publishedAt,
    day: publishedAt?.slice(0, 10) ?? '',
    features,
  };
}
export type Sample = ReturnType<typeof sampleOf>;
export type LabelledSample = Sample & Label;

export interface TrainingData {
  /** A fair draw from the news, and so the only rows that are ever scored. */
  readonly labelled: readonly LabelledSample[];
  /** Labelled rows that were picked or written for training. */
  readonly extra: readonly LabelledSample[];
  readonly unlabelled: readonly Sample[];
}

const dataFile = (name: string) => join(import.meta.dirname, 'data', name);

export const urlHashOf = ({ url }: Sample) => hash('sha256', url).slice(0, URL_HASH_LENGTH);

/** The articles that have a label in `file`. It holds no text, since that is the publishers'. */
export async function pickedSamples(
  articles: readonly Sample[],
  file: string,
): Promise<LabelledSample[]> {
  const labels = await readJsonLines(file, pickedSchema);
  const byHash = new Map(articles.map((article) => [urlHashOf(article), article]));
  return labels.flatMap(({ urlHash, ...label }) => {
    const article = byHash.get(urlHash);
    return article ? { ...article, ...label } : [];
  });
}

/** Headlines about the seasons, places and kinds of writing that the collected articles lack. */
export async function inventedSamples(): Promise<LabelledSample[]> {
  const rows = await readJsonLines(dataFile('invented.jsonl'), inventedSchema);
  return rows.map(({ title, summary, ...label }) => ({
    ...sampleOf({ title, summary, portal: '', url: '', tags: [] }),
    ...label,
  }));
}

async function readLabelled(file: string): Promise<LabelledSample[]> {
  const rows = await readJsonLines(file, rowSchema.extend(labelSchema.shape));
  return rows.map(({ category, alsoRight, ...row }) => ({ ...sampleOf(row), category, alsoRight }));
}

const readUnlabelled = async (file: string) => (await readJsonLines(file, rowSchema)).map(sampleOf);

/**
 * Reads the files that the command line names, or ends the command with the cause. `recent` is a
 * second fair draw, of 2025 and 2026, and is among the extra rows too.
 */
export async function readTrainingData(): Promise<TrainingData & { recent: LabelledSample[] }> {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { unlabelled: { type: 'string', multiple: true, default: [] } },
    });
    if (positionals.length === 0) throw new Error('Name a file of labelled articles.');
    const labelled = (await Promise.all(positionals.map(readLabelled))).flat();
    const unlabelled = (await Promise.all(values.unlabelled.map(readUnlabelled))).flat();
    const picked = await pickedSamples(unlabelled, dataFile('labels.jsonl'));
    const recent = await pickedSamples(unlabelled, dataFile('recentLabels.jsonl'));
    const extra = [...picked, ...recent, ...(await inventedSamples())];
    return { labelled, recent, extra, unlabelled };
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exit(1);
  }
}
