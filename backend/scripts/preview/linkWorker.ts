import { parentPort } from 'node:worker_threads';
import type { ArticleDraft } from '../../src/feeds/draft';
import { mergeRepeats } from '../../src/feeds/mergeDrafts';
import { linkStories } from '../../src/topics/linkStories';
import type { StoryEntry } from '../../src/topics/StoryMatcher';
import { storyTermsOf } from '../../src/topics/storyTerms';

const entries = new Map<ArticleDraft, StoryEntry>();

function entryOf({ id, sourceId, publishedAt, title, summary }: ArticleDraft): StoryEntry {
  return { id, sourceId, publishedAt, topicId: null, terms: storyTermsOf(title, summary) };
}

parentPort?.on('message', (drafts: ArticleDraft[] | 'end') => {
  if (drafts !== 'end') {
    for (const draft of drafts) entries.set(draft, entryOf(draft));
    return;
  }
  const stories = mergeRepeats([...entries.keys()]).map((it) => entries.get(it) ?? entryOf(it));
  parentPort?.postMessage(linkStories([], stories).topicIds);
  parentPort?.close();
});
