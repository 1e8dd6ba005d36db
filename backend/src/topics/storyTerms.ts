import * as z from 'zod';
import { cachePerWord } from '../text/cachePerWord';
import { stemOf } from '../text/stem';
import { wordsOf } from '../text/words';
import { isCommonWord } from './commonWords';

/** What linking and search know of an article: the stems of its words in order, joined by spaces. */
export const storyTermsSchema = z.object({
  title: z.string(),
  summary: z.string(),
  /** Those of the title's stems that are proper names. */
  names: z.string(),
});
export type StoryTerms = z.infer<typeof storyTermsSchema>;

/** A capital proves a name only after a lower-case word: not at a start, and not amid shouting. */
const CAPITALISED_MID_SENTENCE = /(?<=\p{Ll},? )\p{Lu}\p{Ll}+/gu;

const isCapitalised = cachePerWord((word) => /^[\p{Lu}\p{Lt}]./u.test(word));

function namesIn(title: string, words: readonly string[]): string[] {
  const certain: readonly string[] = title.match(CAPITALISED_MID_SENTENCE) ?? [];
  return words.filter(
    (word) => isCapitalised(word) && (certain.includes(word) || !isCommonWord(stemOf(word))),
  );
}

const joinStems = (words: readonly string[]) => words.map(stemOf).join(' ');

export function storyTermsOf(title: string, summary: string): StoryTerms {
  const titleWords = wordsOf(title);
  return {
    title: joinStems(titleWords),
    summary: joinStems(wordsOf(summary)),
    names: joinStems(namesIn(title, titleWords)),
  };
}
