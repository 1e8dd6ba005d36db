import { MINUTE } from '@vrelo/core';
import { NOW } from '../../../../core/test/builders';
import { linkStories } from '../linkStories';
import { articleTermsOf } from '../articleTerms';

let serial = 0;

/** An article from a source of its own, unless told otherwise. */
export function aStory(title, { summary = '', minute = 0, ...fields } = {}) {
  const id = `s${String(++serial).padStart(6, '0')}`;
  const terms = articleTermsOf(title, summary);
  return { id, sourceId: id, publishedAt: NOW + minute * MINUTE, topicId: null, terms, ...fields };
}

/** The topic of each story, or null, after linking them in one run. */
export function topicsOf(...stories) {
  const { topicIds } = linkStories([], stories);
  return stories.map(({ id }) => topicIds.get(id) ?? null);
}

export function areLinked(a, b) {
  const [first, second] = topicsOf(a, b);
  return first !== null && first === second;
}
