import { badDocumentSchema, type BadDocument } from '@vrelo/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { db } from './firestore';
import { unpack } from './packed';
import { refs } from './refs';

const LISTED = 50;
const PROBLEM_MAX_LENGTH = 300;

const noteSchema = badDocumentSchema.extend({ version: z.string() });

const versionOf = ({ updateTime }: DocumentSnapshot) => updateTime?.valueOf() ?? 'missing';

/** The versions noted by this instance, by path, so that a bad article costs no write per search. */
const noted = new LRUCache<string, string>({ max: 1000 });

/** Names a document in the console until it changes. One that should exist can be named too. */
export async function noteBadDocument(snapshot: DocumentSnapshot, problem: string): Promise<void> {
  const { path } = snapshot.ref;
  const version = versionOf(snapshot);
  if (snapshot.exists && noted.get(path) === version) return;
  logger.warn(`Passing over ${path}: ${problem}`);
  await refs.badDocuments
    .doc(encodeURIComponent(path))
    .set({ path, problem: problem.slice(0, PROBLEM_MAX_LENGTH), noticedAt: Date.now(), version });
  noted.set(path, version);
}

/** Undefined if the document is missing, or does not fit the schema, which is then noted. */
export async function parseDocument<T>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  if (!snapshot.exists) return undefined;
  const { data, error } = schema.safeParse(snapshot.data());
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  await noteBadDocument(snapshot, problems.join('; '));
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
export async function parseDocuments<T>(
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
      if (note && versionOf(await db.doc(note.path).get()) === note.version) {
        return [badDocumentSchema.parse(note)];
      }
      await stored.ref.delete();
      return [];
    }),
  );
  return current.flat();
}
