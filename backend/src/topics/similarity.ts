import { cosine } from './bag';
import { StoryProfile } from './StoryProfile';
import type { ArticleTerms } from './articleTerms';

/** Below this similarity, two articles mostly share words by chance. */
export const RELATED_SIMILARITY = 0.22;

/** Measures articles against one, from 0 (no telling word in common) to 1 (the same words). */
export function similarityTo(terms: ArticleTerms): (other: ArticleTerms) => number {
  const story = new StoryProfile(terms);
  return (other) => cosine(story.text, new StoryProfile(other).text);
}
