import { hash } from 'node:crypto';
import { join } from 'node:path';
import * as z from 'zod';
import { readJsonLines } from '../jsonLines';
import { labelSchema, sampleOf, type Label, type Sample } from './sample';

const URL_HASH_LENGTH = 10;

const pickedSchema = labelSchema.extend({ urlHash: z.string().length(URL_HASH_LENGTH) });
const inventedSchema = labelSchema.extend({ title: z.string(), summary: z.string() });

const dataFile = (name: string) => join(import.meta.dirname, 'data', name);

/** The articles that have a label in `file`. It holds no text, since that is the publishers'. */
export async function pickedSamples(
  articles: readonly Sample[],
  file = dataFile('labels.jsonl'),
): Promise<(Sample & Label)[]> {
  const labels = await readJsonLines(file, pickedSchema);
  const byHash = new Map(
    articles.map((article) => [hash('sha256', article.url).slice(0, URL_HASH_LENGTH), article]),
  );
  return labels.flatMap(({ urlHash, ...label }) => {
    const article = byHash.get(urlHash);
    return article ? { ...article, ...label } : [];
  });
}

/** Headlines about the seasons and events that the collected articles lack. */
export async function inventedSamples(): Promise<(Sample & Label)[]> {
  const rows = await readJsonLines(dataFile('invented.jsonl'), inventedSchema);
  return rows.map(({ title, summary, ...label }) => ({
    ...sampleOf({ title, summary, portal: '', url: '', tags: [], publishedAt: '' }),
    ...label,
  }));
}
