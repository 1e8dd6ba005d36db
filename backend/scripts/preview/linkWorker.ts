import { parentPort } from 'node:worker_threads';
import { articleTermsOf } from '../../src/topics/articleTerms';
import { linkArticles, type FreshRow } from '../../src/topics/linkArticles';
import type { ArticleText } from './startLinker';

const rows = new Map<string, FreshRow>();

parentPort?.on('message', (articles: ArticleText[] | 'end') => {
  if (articles === 'end') {
    const { eventIds, topicIds } = linkArticles([], [...rows.values()]);
    parentPort?.postMessage({ eventIds, topicIds });
    parentPort?.close();
    return;
  }
  for (const { id, sourceId, publishedAt, title, summary } of articles) {
    rows.set(id, { id, sourceId, publishedAt, terms: articleTermsOf(title, summary) });
  }
});
