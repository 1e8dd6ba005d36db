import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { oldestFirst } from '@vrelo/core';
import { groupBy } from 'es-toolkit';
import { Linker } from '../../src/topics/Linker';
import { judgeBy, REGRESSIONS, VOCABULARY } from '../../src/topics/model';
import { RecentNews, type FreshRow, type Report } from '../../src/topics/RecentNews';
import type { Grouping } from './startLinker';

const fromStemmer = workerData as MessagePort;
const news = new RecentNews(VOCABULARY);
const reports = new Map<string, Report>();

function linkAll(): Grouping {
  const linker = new Linker(news, judgeBy(REGRESSIONS));
  const sorted = [...reports.values()].sort(oldestFirst);
  for (const report of sorted) linker.link(report);
  return Object.values(groupBy(sorted, ({ event }) => event.whole.id)).map((story) => ({
    topicId: story[0]?.event.topicId ?? null,
    events: Object.values(groupBy(story, ({ event }) => event.id)).map((it) =>
      it.map(({ id }) => id),
    ),
  }));
}

fromStemmer.on('message', (rows: FreshRow[] | 'end') => {
  if (rows === 'end') {
    parentPort?.postMessage(linkAll());
    return;
  }
  for (const row of rows) reports.set(row.id, news.reportOf(row));
});
