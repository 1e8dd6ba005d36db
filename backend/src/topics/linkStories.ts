import { hash } from 'node:crypto';
import { newestFirst, type ArticleCursor } from '@vrelo/core';
import { StoryMatcher, type StoryEntry } from './StoryMatcher';

export interface StoryLinks {
  /** The topic of each article that gains one, by article id. Stored articles can be among them. */
  readonly topicIds: ReadonlyMap<string, string>;
  /** The topics to create, each named after the headline of its first article. */
  readonly newTopics: readonly { readonly id: string; readonly firstArticleId: string }[];
}

const oldestFirst = (a: ArticleCursor, b: ArticleCursor) => newestFirst(b, a);

/** Named after its first two articles, so that a repeated run makes the same topic. */
const topicIdOf = (firstId: string, secondId: string) =>
  hash('sha256', `${firstId} ${secondId}`).slice(0, 20);

/**
 * Links fresh articles to each other and to stored ones; no article ever changes its topic.
 * `stored` needs the articles within the link window of a fresh one, and their topics' first.
 */
export function linkStories(
  stored: readonly StoryEntry[],
  fresh: readonly StoryEntry[],
): StoryLinks {
  const matcher = new StoryMatcher();
  const topicIds = new Map<string, string>();
  const newTopics = [];

  for (const entry of stored.toSorted(oldestFirst)) matcher.add(entry);
  for (const entry of fresh.toSorted(oldestFirst)) {
    const story = matcher.add(entry);
    const matches = story.topicId === null ? matcher.matchesOf(story) : [];
    const [first, second, ...later] = [story, ...matches].sort(oldestFirst);
    if (!first || !second) continue;

    const existingId = matches[0]?.topicId ?? null;
    const topicId = existingId ?? topicIdOf(first.id, second.id);
    if (existingId === null) newTopics.push({ id: topicId, firstArticleId: first.id });
    for (const joining of [first, second, ...later].filter((member) => member.topicId === null)) {
      matcher.assign(joining, topicId);
      topicIds.set(joining.id, topicId);
    }
  }
  return { topicIds, newTopics };
}
