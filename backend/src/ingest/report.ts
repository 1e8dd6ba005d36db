import { ingestionReportSchema, type FeedHealth, type IngestionReport } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../db/badDocuments';
import { refs } from '../db/refs';
import { inTransaction } from '../db/firestore';

/** Empty if the last report is missing or damaged. */
export async function readHealth(): Promise<FeedHealth[]> {
  const report = await parseDocument(await refs.lastIngestion.get(), ingestionReportSchema);
  return report?.feeds ?? [];
}

/** A source that an editor had checked during the run keeps that later result. */
export function saveReport(report: IngestionReport): Promise<void> {
  return inTransaction(async (tx) => {
    const stored = (await readIn(tx))?.feeds ?? [];
    const later = stored.filter(({ checkedAt }) => checkedAt > report.startedAt);
    tx.set(refs.lastIngestion, withHealth(report, later));
  });
}

/** Replaces what the last report says of these feeds' sources. */
export function amendReport(feeds: readonly FeedHealth[]): Promise<void> {
  return inTransaction(async (tx) => {
    const report = await readIn(tx);
    if (report) tx.set(refs.lastIngestion, withHealth(report, feeds));
  });
}

async function readIn(tx: Transaction): Promise<IngestionReport | undefined> {
  return ingestionReportSchema.safeParse((await tx.get(refs.lastIngestion)).data()).data;
}

function withHealth(report: IngestionReport, feeds: readonly FeedHealth[]): IngestionReport {
  const others = report.feeds.filter(
    ({ sourceId }) => !feeds.some((it) => it.sourceId === sourceId),
  );
  return { ...report, feeds: [...others, ...feeds] };
}
