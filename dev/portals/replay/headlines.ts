import { idSchema } from '@vrelo/core';
import * as z from 'zod';
import { readJsonLines } from '../../../backend/scripts/jsonLines';

const headlineSchema = z.object({
  /** The portal's domain, which serves as the source's id and name. */
  portal: idSchema.max(60),
  url: z.url({ protocol: /^https?$/ }),
  title: z.string(),
  summary: z
    .string()
    .nullish()
    .transform((summary) => summary ?? ''),
  publishedAt: z.iso.datetime({ offset: true }).transform((time) => Date.parse(time)),
});
export type Headline = z.infer<typeof headlineSchema>;

/** Reads a .jsonl or .jsonl.gz file, oldest first. A bad file throws a message of one line. */
export async function readHeadlines(file: string): Promise<Headline[]> {
  const headlines = await readJsonLines(file, headlineSchema);
  return headlines.sort((a, b) => a.publishedAt - b.publishedAt);
}
