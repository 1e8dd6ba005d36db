import { DAY } from '@vrelo/core';
import { cosine } from '../../src/topics/bag';
import { StoryIndex, type IndexedStory } from '../../src/topics/StoryIndex';
import { StoryProfile } from '../../src/topics/StoryProfile';
import { articleTermsOf } from '../../src/topics/articleTerms';
import { dayOf, type Headline, type LabelledPair } from './corpus';

export interface Example {
  readonly a: StoryProfile;
  readonly b: StoryProfile;
  readonly label: LabelledPair['label'] | 'distant';
  readonly day: number;
}

const LEAST_DISTANCE = 4 * DAY;
const LOOKALIKE_TITLE_COSINE = 0.4;
const REPRINT_COSINE = 0.7;

const profileOf = ({ title, summary }: Headline) =>
  new StoryProfile(articleTermsOf(title, summary));

/** Look-alike titles that are days apart: mostly separate events, and they need no labelling. */
function distantExamples(stream: readonly Headline[]): Example[] {
  const stories = stream.map((headline) => ({
    sourceId: headline.portal,
    publishedAt: headline.publishedAt,
    profile: profileOf(headline),
  }));
  const distant = new StoryIndex<IndexedStory>();
  const waiting = stories.values();
  let next = waiting.next().value;

  return stories.flatMap((story) => {
    while (next && next.publishedAt < story.publishedAt - LEAST_DISTANCE) {
      distant.add(next);
      next = waiting.next().value;
    }
    const [lookalike] = distant.lookalikesOf(
      story,
      Infinity,
      ({ sourceId }) => sourceId !== story.sourceId,
    );
    const [a, b] = [story.profile, lookalike?.profile];
    return b &&
      cosine(a.title, b.title) >= LOOKALIKE_TITLE_COSINE &&
      cosine(a.text, b.text) < REPRINT_COSINE
      ? [{ a, b, label: 'distant', day: dayOf(story) }]
      : [];
  });
}

export function examplesOf(pairs: readonly LabelledPair[], stream: readonly Headline[]): Example[] {
  return [
    ...pairs.map(({ a, b, label }) => ({ a: profileOf(a), b: profileOf(b), label, day: dayOf(a) })),
    ...distantExamples(stream),
  ];
}
