import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { articleTermsOf } from '../../src/topics/articleTerms';
import type { FreshRow } from '../../src/topics/RecentNews';
import type { ArticleText } from './startLinker';

const toLinker = workerData as MessagePort;

const rowOf = ({ id, sourceId, publishedAt, title, summary }: ArticleText): FreshRow => ({
  id,
  sourceId,
  publishedAt,
  terms: articleTermsOf(title, summary),
});

parentPort?.on('message', (articles: ArticleText[] | 'end') => {
  toLinker.postMessage(articles === 'end' ? articles : articles.map(rowOf));
  if (articles === 'end') parentPort?.close();
});
