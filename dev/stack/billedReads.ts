import * as z from 'zod';

const answerSchema = z.array(z.record(z.string(), z.unknown()));

export const isFirestoreRead = (url: string) => /\/documents:(runQuery|batchGet)/.test(url);

/** What Firestore charges for one answer of its REST API: each document, and at least one. */
export function billedReadsOf(answer: unknown): number {
  const documents = answerSchema.parse(answer).filter((row) => 'document' in row || 'found' in row);
  return Math.max(1, documents.length);
}
