import {
  CATEGORIES,
  categorySchema,
  HOME_TIME_ZONE,
  ingestionReportSchema,
  sourceSchema,
  type Overview,
} from '@vrelo/core';
import { countBy } from 'es-toolkit';
import { AggregateField } from 'firebase-admin/firestore';
import * as z from 'zod';
import { listBadDocuments, parseDocument, parseDocuments } from '../db/badDocuments';
import { refs } from '../db/refs';
import { digestCounts } from '../digest/records';
import { localDay } from '../localDay';
import { readRowsSince } from '../news/readNews';

export async function overviewAt(now: number): Promise<Overview> {
  const midnight = localDay(now, HOME_TIME_ZONE).at(0);
  const [report, sources, articlesToday, activeTopics, pushes, digests] = await Promise.all([
    refs.lastIngestion.get(),
    refs.sources.get(),
    countArticlesSince(midnight),
    refs.topics.where('status', '==', 'active').count().get(),
    refs.pushes
      .where('sentAt', '>=', midnight)
      .aggregate({ count: AggregateField.count(), recipients: AggregateField.sum('recipients') })
      .get(),
    digestCounts(now),
  ]);
  return {
    lastIngestion: (await parseDocument(report, ingestionReportSchema)) ?? null,
    sources: await parseDocuments(sources.docs, sourceSchema),
    articlesToday,
    activeTopicCount: activeTopics.data().count,
    pushesToday: pushes.data(),
    digests,
    badDocuments: await listBadDocuments(),
  };
}

async function countArticlesSince(start: number): Promise<Overview['articlesToday']> {
  const byCategory = countBy(await readRowsSince(start), ({ category }): string => category);
  const counts = CATEGORIES.map((name) => [name, byCategory[name] ?? 0]);
  return z.record(categorySchema, z.int()).parse(Object.fromEntries(counts));
}
