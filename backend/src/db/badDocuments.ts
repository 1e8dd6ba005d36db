import { badDocumentSchema, type BadDocument } from '@vrelo/core';
import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { db } from './firestore';
import { unpack } from './packed';
import { refs } from './refs';

const LISTED = 50;
const PROBLEM_MAX_LENGTH = 300;

const noteSchema = badDocumentSchema.extend({
  version: z.string(),
  neededBy: z.string().nullish(),
});

const versionOf = ({ updateTime }: DocumentSnapshot) => updateTime?.valueOf() ?? 'missing';

/** The versions noted by this instance, by path, so that a bad article costs no write per search. */
const noted = new LRUCache<string, string>({ max: 1000 });

/** Names a document in the console until it changes, or a missing one while `neededBy` exists. */
export async function noteBadDocument(
  snapshot: DocumentSnapshot,
  problem: string,
  neededBy?: DocumentReference,
): Promise<void> {
  const { path } = snapshot.ref;
  const version = versionOf(snapshot);
  if (snapshot.exists && noted.get(path) === version) return;
  logger.warn(`Passing over ${path}: ${problem}`);
  await refs.badDocuments.doc(encodeURIComponent(path)).set({
    path,
    problem: problem.slice(0, PROBLEM_MAX_LENGTH),
    noticedAt: Date.now(),
    version,
    neededBy: neededBy?.path ?? null,
  });
  noted.set(path, version);
}

/** Undefined if the document is missing, or does not fit the schema, which is then noted. */
export async function parseDocument<T extends DocumentData>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  if (!snapshot.exists) return undefined;
  const { data, error } = schema.safeParse(snapshot.data());
  // A copy made by hand keeps the original's `id`, and would be taken for it.
  if (data && (data.id ?? snapshot.id) === snapshot.id) return data;
  const problems = error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  await noteBadDocument(snapshot, problems?.join('; ') ?? "id: Differs from the document's name");
  return undefined;
}

/** As `parseDocument`, for a packed one. */
export async function unpackDocument<T>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  try {
    return snapshot.exists ? unpack(snapshot, schema) : undefined;
  } catch {
    await noteBadDocument(snapshot, 'Damaged, or of another format');
    return undefined;
  }
}

/** The good ones among the documents, in their order. The others are noted. */
export async function parseDocuments<T extends DocumentData>(
  snapshots: readonly DocumentSnapshot[],
  schema: z.ZodType<T>,
): Promise<T[]> {
  const parsed = await Promise.all(snapshots.map((snapshot) => parseDocument(snapshot, schema)));
  return parsed.filter((value) => value !== undefined);
}

/** The latest noticed first. Forgets those that were mended or deleted since. */
export async function listBadDocuments(): Promise<BadDocument[]> {
  const { docs } = await refs.badDocuments.orderBy('noticedAt', 'desc').limit(LISTED).get();
  const current = await Promise.all(
    docs.map(async (stored) => {
      const note = noteSchema.safeParse(stored.data()).data;
      if (note && (await stillHolds(note))) return [badDocumentSchema.parse(note)];
      await stored.ref.delete();
      return [];
    }),
  );
  return current.flat();
}

async function stillHolds({ path, version, neededBy }: z.infer<typeof noteSchema>) {
  if (neededBy && !(await db.doc(neededBy).get()).exists) return false;
  return versionOf(await db.doc(path).get()) === version;
}
