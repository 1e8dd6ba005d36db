import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY } from '@vrelo/core';
import * as z from 'zod';
import { cleanSummary, cleanTitle } from '../../src/feeds/text/cleanText';

const headlineSchema = z
  .object({
    portal: z.string(),
    title: z.string(),
    summary: z.string().nullable(),
    publishedAt: z.iso.datetime().transform(Date.parse),
  })
  .transform((row) => {
    const title = cleanTitle(row.title);
    return { ...row, title, summary: cleanSummary(row.summary ?? '', title) };
  });
export type Headline = z.infer<typeof headlineSchema>;

const pairSchema = z.object({
  a: headlineSchema,
  b: headlineSchema,
  label: z.enum(['same', 'different']),
});
export type LabelledPair = z.infer<typeof pairSchema>;

function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  const bytes = readFileSync(file);
  const lines = (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString().trim().split('\n');
  return lines.map((line) => schema.parse(JSON.parse(line)));
}

export const dayOf = ({ publishedAt }: Pick<Headline, 'publishedAt'>) =>
  Math.floor(publishedAt / DAY);

/** Reads the folder named on the command line. The stream comes oldest first. */
export function readCorpus(folder = process.argv[2]) {
  if (folder === undefined) {
    console.error(
      'Name the folder that holds stream.jsonl.gz and pairs.jsonl: see docs/topics.md.',
    );
    process.exit(2);
  }
  const stream = readJsonLines(join(folder, 'stream.jsonl.gz'), headlineSchema);
  return {
    stream: stream.sort((a, b) => a.publishedAt - b.publishedAt),
    pairs: readJsonLines(join(folder, 'pairs.jsonl'), pairSchema),
  };
}
