import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import * as z from 'zod';

/** The rows of a .jsonl or .jsonl.gz file. A bad file throws a message of one line. */
export async function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Promise<Row[]> {
  try {
    const bytes = await readFile(file);
    const rows = new TextDecoder()
      .decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes)
      .split('\n')
      .flatMap((line, index) => (line.trim() ? [parseLine(line, index + 1, schema)] : []));
    if (rows.length === 0) throw new Error('the file is empty');
    return rows;
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot read headlines from ${file}: ${reason}.`, { cause });
  }
}

function parseLine<Row>(line: string, number: number, schema: z.ZodType<Row>): Row {
  try {
    return schema.parse(JSON.parse(line));
  } catch (cause) {
    const field = cause instanceof z.ZodError ? cause.issues[0]?.path.join('.') : undefined;
    const fault = field ? `has no valid "${field}"` : 'is not a JSON object';
    throw new Error(`line ${number} ${fault}`, { cause });
  }
}
