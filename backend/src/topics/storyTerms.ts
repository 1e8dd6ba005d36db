import * as z from 'zod';
import { stemOf } from '../text/stem';
import { wordsOf } from '../text/words';

/** What linking and search know of an article: distinct stems in reading order, joined by spaces. */
export const storyTermsSchema = z.object({
  title: z.string(),
  summary: z.string(),
  /** The stems, from either, that the publisher wrote as proper names. */
  names: z.string(),
});
export type StoryTerms = z.infer<typeof storyTermsSchema>;

const stemsOf = (text: string) => [...new Set(wordsOf(text).map(stemOf))].join(' ');

export function storyTermsOf(title: string, summary: string): StoryTerms {
  return { title: stemsOf(title), summary: stemsOf(summary), names: '' };
}
