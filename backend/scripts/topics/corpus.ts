import { join } from 'node:path';
import { DAY } from '@vrelo/core';
import * as z from 'zod';
import { cleanHeadline } from '../cleanHeadline';
import { readJsonLines } from '../jsonLines';

const headlineSchema = z
  .object({
    portal: z.string(),
    title: z.string(),
    summary: z.string().nullable(),
    publishedAt: z.iso.datetime().transform(Date.parse),
  })
  .transform((row) => ({ ...row, ...cleanHeadline(row) }));
export type Headline = z.infer<typeof headlineSchema>;

const pairSchema = z.object({
  a: headlineSchema,
  b: headlineSchema,
  label: z.enum(['same', 'different']),
});
export type LabelledPair = z.infer<typeof pairSchema>;

export const dayOf = ({ publishedAt }: Pick<Headline, 'publishedAt'>) =>
  Math.floor(publishedAt / DAY);

/** Reads the folder named on the command line. The stream comes oldest first. */
export async function readCorpus(folder = process.argv[2]) {
  if (folder === undefined) {
    console.error(
      'Name the folder that holds stream.jsonl.gz and pairs.jsonl: see docs/topics.md.',
    );
    process.exit(2);
  }
  const stream = await readJsonLines(join(folder, 'stream.jsonl.gz'), headlineSchema);
  return {
    stream: stream.sort((a, b) => a.publishedAt - b.publishedAt),
    pairs: await readJsonLines(join(folder, 'pairs.jsonl'), pairSchema),
  };
}
