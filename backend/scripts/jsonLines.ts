import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import * as z from 'zod';

/** The rows of a .jsonl or .jsonl.gz file. A bad row throws an error that names its line. */
export function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  const bytes = readFileSync(file);
  const text = new TextDecoder().decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return text.split('\n').flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line))] : [];
    } catch (cause) {
      const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : 'not JSON';
      throw new Error(`${file}, line ${index + 1}: ${fault}`, { cause });
    }
  });
}
