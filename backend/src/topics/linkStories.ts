import { createHash } from 'node:crypto';
import { newestFirst } from '@vrelo/core';
import { StoryMatcher, type StoryEntry } from './StoryMatcher';

export interface StoryLinks {
  /** The topic of each article that gains one, by article id. Stored articles can be among them. */
  readonly topicIds: ReadonlyMap<string, string>;
  /** The topics to create, each named after the headline of its first article. */
  readonly newTopics: readonly { readonly id: string; readonly firstArticleId: string }[];
}

export function linkStories(
  stored: readonly StoryEntry[],
  fresh: readonly StoryEntry[],
): StoryLinks {
  const matcher = new StoryMatcher();
  const topicIds = new Map<string, string>();
  const newTopics = [];
  for (const entry of stored) matcher.add(entry);
  for (const entry of fresh.toSorted((a, b) => newestFirst(b, a))) {
    const match = matcher.match(entry);
    matcher.add(entry);
    if (!match) continue;
    let id = match.topicId ?? topicIds.get(match.id);
    if (id === undefined) {
      id = createHash('sha256').update(`${match.id} ${entry.id}`).digest('hex').slice(0, 20);
      newTopics.push({ id, firstArticleId: (newestFirst(entry, match) < 0 ? match : entry).id });
      topicIds.set(match.id, id);
    }
    topicIds.set(entry.id, id);
  }
  return { topicIds, newTopics };
}
