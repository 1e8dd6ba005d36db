import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { idSchema } from '@vrelo/core';
import * as z from 'zod';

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
  try {
    const bytes = await readFile(file);
    const lines = new TextDecoder()
      .decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes)
      .split('\n');
    const headlines = lines.flatMap((line, index) =>
      line.trim() ? parseLine(line, index + 1) : [],
    );
    if (headlines.length === 0) throw new Error('the file is empty');
    return headlines.sort((a, b) => a.publishedAt - b.publishedAt);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot read headlines from ${file}: ${reason}.`, { cause });
  }
}

function parseLine(line: string, number: number): Headline {
  try {
    return headlineSchema.parse(JSON.parse(line));
  } catch (cause) {
    const field = cause instanceof z.ZodError ? cause.issues[0]?.path[0] : undefined;
    const fault = field ? `has no valid "${String(field)}"` : 'is not a JSON object';
    throw new Error(`line ${number} ${fault}`, { cause });
  }
}
