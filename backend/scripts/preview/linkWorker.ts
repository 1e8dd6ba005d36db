import { parentPort } from 'node:worker_threads';
import { oldestFirst } from '@vrelo/core';
import { articleTermsOf } from '../../src/topics/articleTerms';
import { Linker } from '../../src/topics/Linker';
import { judgeBy, REGRESSIONS, VOCABULARY } from '../../src/topics/model';
import { RecentNews, type Report } from '../../src/topics/RecentNews';
import type { ArticleText, Grouping } from './startLinker';

const news = new RecentNews(VOCABULARY);
const reports = new Map<string, Report>();

function linkAll(): Grouping {
  const linker = new Linker(news, judgeBy(REGRESSIONS));
  const sorted = [...reports.values()].sort(oldestFirst);
  for (const report of sorted) linker.link(report);
  return new Map(
    sorted.map(({ id, event }) => [id, { eventId: event.id, topicId: event.topicId }]),
  );
}

parentPort?.on('message', (articles: ArticleText[] | 'end') => {
  if (articles === 'end') {
    parentPort?.postMessage(linkAll());
    parentPort?.close();
    return;
  }
  for (const { id, sourceId, publishedAt, title, summary } of articles) {
    const terms = articleTermsOf(title, summary);
    reports.set(id, news.reportOf({ id, sourceId, publishedAt, terms }));
  }
});
