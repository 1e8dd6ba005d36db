import { parentPort } from 'node:worker_threads';
import { linkStories } from '../../src/topics/linkStories';
import type { StoryEntry } from '../../src/topics/StoryMatcher';
import { articleTermsOf } from '../../src/topics/articleTerms';
import type { ArticleText } from './startLinker';

const entries = new Map<string, StoryEntry>();

parentPort?.on('message', (articles: ArticleText[] | 'end') => {
  if (articles === 'end') {
    parentPort?.postMessage(linkStories([], [...entries.values()]).topicIds);
    parentPort?.close();
    return;
  }
  for (const { id, sourceId, publishedAt, title, summary } of articles) {
    entries.set(id, {
      id,
      sourceId,
      publishedAt,
      topicId: null,
      terms: articleTermsOf(title, summary),
    });
  }
});
