import { writeFileSync } from 'node:fs';
import * as z from 'zod';
import { stemOf } from '../src/text/stem';
import { cleanHeadline } from './cleanHeadline';
import { readJsonLines } from './jsonLines';

const MODEL_FILE = new URL('../src/text/commonWords.model.json', import.meta.url);
const WORD_MID_SENTENCE = /(?<=\p{Ll},? )\p{L}\p{Ll}+/gu;
const FEWEST_USES = 2;
/** Below half, since "Vlada" and "Tužilaštvo" mostly have a capital and still name nobody. */
const LEAST_LOWER_CASE_SHARE = 0.15;

const headlineSchema = z
  .object({ title: z.string(), summary: z.string().nullable() })
  .transform(cleanHeadline);

/** The stems that the news writes in lower case, sorted. */
function commonStemsOf(headlines: readonly z.infer<typeof headlineSchema>[]): string[] {
  const uses = new Map<string, { lowerCase: number; all: number }>();
  for (const { title, summary } of headlines) {
    for (const word of new Set(`${title}. ${summary}`.match(WORD_MID_SENTENCE))) {
      const { lowerCase, all } = uses.get(stemOf(word)) ?? { lowerCase: 0, all: 0 };
      uses.set(stemOf(word), {
        lowerCase: lowerCase + Number(word === word.toLowerCase()),
        all: all + 1,
      });
    }
  }
  return [...uses]
    .filter(
      ([, { lowerCase, all }]) => lowerCase >= Math.max(FEWEST_USES, LEAST_LOWER_CASE_SHARE * all),
    )
    .map(([stem]) => stem)
    .sort();
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Name one or more JSON Lines files whose rows have a title and a summary.');
  process.exit(2);
}
const headlines = await Promise.all(files.map((file) => readJsonLines(file, headlineSchema)));
const stems = commonStemsOf(headlines.flat());
writeFileSync(MODEL_FILE, `${JSON.stringify(stems.join(' '))}\n`);
console.log(`commonWords.model.json: ${stems.length} stems`);
