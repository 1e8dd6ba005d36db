import { parentPort } from 'node:worker_threads';
import { mergeRepeats } from '../../src/feeds/mergeDrafts';
import type { CleanItem } from '../../src/feeds/normaliseFeed';
import { linkStories } from '../../src/topics/linkStories';
import type { StoryEntry } from '../../src/topics/StoryMatcher';
import { storyTermsOf } from '../../src/topics/storyTerms';

const entries = new Map<CleanItem, StoryEntry>();

function entryOf({ id, sourceId, publishedAt, title, summary }: CleanItem): StoryEntry {
  return { id, sourceId, publishedAt, topicId: null, terms: storyTermsOf(title, summary) };
}

parentPort?.on('message', (items: CleanItem[] | 'end') => {
  if (items !== 'end') {
    for (const item of items) entries.set(item, entryOf(item));
    return;
  }
  const stories = mergeRepeats([...entries.keys()]).map((it) => entries.get(it) ?? entryOf(it));
  parentPort?.postMessage(linkStories([], stories).topicIds);
  parentPort?.close();
});
