import { tz } from '@date-fns/tz';
import {
  CATEGORIES,
  categorySchema,
  HOME_TIME_ZONE,
  ingestionReportSchema,
  PATHS,
  sourceSchema,
  type Overview,
} from '@vrelo/core';
import { startOfDay } from 'date-fns';
import { AggregateField } from 'firebase-admin/firestore';
import * as z from 'zod';
import { readManifest } from '../archive/shards/manifest';
import { readShards } from '../archive/shards/readShards';
import { db } from '../db/firestore';
import { refs } from '../db/refs';
import { digestCounts } from '../digest/digestCounts';

export async function overviewAt(now: number): Promise<Overview> {
  const midnight = startOfDay(now, { in: tz(HOME_TIME_ZONE) }).getTime();
  const [report, sources, articlesToday, activeTopics, pushes, digests] = await Promise.all([
    refs.lastIngestion.get(),
    refs.sources.get(),
    countArticlesSince(midnight),
    refs.topics.where('status', '==', 'active').count().get(),
    db
      .collection(PATHS.pushes)
      .where('sentAt', '>=', midnight)
      .aggregate({ count: AggregateField.count(), recipients: AggregateField.sum('recipients') })
      .get(),
    digestCounts(now),
  ]);
  return {
    lastIngestion: report.exists ? ingestionReportSchema.parse(report.data()) : null,
    sources: sources.docs.map((source) => sourceSchema.parse(source.data())),
    articlesToday,
    activeTopicCount: activeTopics.data().count,
    pushesToday: pushes.data(),
    digests,
  };
}

async function countArticlesSince(start: number): Promise<Overview['articlesToday']> {
  const recent = (await readManifest(db)).shards.filter(({ newest }) => newest >= start);
  const rows = [...(await readShards(db, recent)).values()].flat();
  const counts = CATEGORIES.map((name) => [
    name,
    rows.filter(({ category, publishedAt }) => category === name && publishedAt >= start).length,
  ]);
  return z.record(categorySchema, z.int()).parse(Object.fromEntries(counts));
}
