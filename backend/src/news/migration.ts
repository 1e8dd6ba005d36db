import { oldestFirst } from '@vrelo/core';
import { attempt, compact, groupBy, uniq } from 'es-toolkit';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db, readAll } from '../db/firestore';
import { unpack } from '../db/packed';
import { refs } from '../db/refs';
import { LINK_WINDOW, linkArticles } from '../topics/linkArticles';
import type { Row } from './shards/row';
import type { StoredArticle } from './stored';
import type { NewsEdit } from './writer/NewsEdit';

const RELEASE_1_FORMAT = 1;
const release1ManifestSchema = z.object({ topicNames: z.record(z.string(), z.string()) });
const release1ShardSchema = z.array(
  z.object({ id: z.string(), topicId: z.string().nullable(), isKeptApart: z.boolean() }),
);

const ARTICLES_LINKED_PER_STEP = 1000;

async function readRelease1<T>(ref: DocumentReference, schema: z.ZodType<T>): Promise<T | null> {
  const snapshot = await ref.get();
  return attempt(() => unpack(snapshot, schema, RELEASE_1_FORMAT))[1];
}

async function mark(collection: CollectionReference, ids: readonly string[], choice: object) {
  const targets = uniq(ids).map((id) => collection.doc(id));
  await Promise.all((await readAll(db, targets)).map(({ ref }) => ref.update(choice)));
}

/**
 * The first step from release 1.0, whose shards and manifest alone knew which articles editors kept
 * out of topics and which topics they named. Safe to repeat.
 */
export async function keepEditorsChoices(): Promise<void> {
  const manifest = await readRelease1(refs.manifest, release1ManifestSchema);
  const namedIds = Object.keys(manifest?.topicNames ?? {});
  const { docs } = await refs.shards.select('format').get();
  for (const { ref } of docs.filter((shard) => shard.get('format') === RELEASE_1_FORMAT)) {
    const rows = (await readRelease1(ref, release1ShardSchema)) ?? [];
    const keptApartIds = rows.filter(({ isKeptApart }) => isKeptApart).map(({ id }) => id);
    await mark(refs.articles, keptApartIds, { isKeptApart: true });
    // The manifest left out a name that was part of a headline, but editors' topics have UUIDs.
    namedIds.push(...compact(rows.map(({ topicId }) => z.uuid().safeParse(topicId).data)));
  }
  await mark(refs.topics, namedIds, { namedAt: 0 });
}

/** The second step, as the rebuild meets them: writes 1.0's articles with today's fields. */
export async function upgradeArticles(
  edit: NewsEdit,
  met: readonly StoredArticle[],
): Promise<void> {
  const { articles, manifest } = edit;
  for (const article of met.filter(({ revision }) => revision === 0)) {
    const { id, publishedAt } = article;
    await articles.update(id, { revision: manifest.revision + 1 });
    const { from = publishedAt, to = publishedAt } = manifest.unlinked ?? {};
    manifest.unlinked = { from: Math.min(from, publishedAt), to: Math.max(to, publishedAt) };
  }
}

/** The last step: gives the next of 1.0's articles their events, oldest first. */
export async function linkNextArticles(edit: NewsEdit): Promise<void> {
  const { rows, events, manifest } = edit;
  if (!manifest.unlinked) return;
  const { from, to } = manifest.unlinked;
  const ahead = await rows.within([{ from, to: Math.min(to, from + LINK_WINDOW) }]);
  const last = ahead.sort(oldestFirst).at(ARTICLES_LINKED_PER_STEP - 1);
  const end = last?.publishedAt ?? from + LINK_WINDOW;
  const fresh = ahead.filter((row) => row.publishedAt <= end && row.eventId === row.id);
  const earlier = await rows.within([{ from: from - LINK_WINDOW, to: from - 1 }]);

  const { eventIds } = linkArticles(earlier, fresh);
  const repeats = fresh.filter(({ id }) => eventIds.get(id) !== id);
  const linked = Object.entries(groupBy(repeats, ({ id }) => eventIds.get(id) ?? id)).map(
    ([eventId, rows]) => [eventId, ...rows.map(({ id }) => id)],
  );
  const reports = await events.reportsOf(linked.flat());
  for (const ids of linked) {
    for (const part of joinable(ids.map((id) => reports.get(id) ?? []))) await events.join(part);
  }
  edit.isUnannounced = true;
  manifest.unlinked = end < to ? { from: end + 1, to } : null;
}

/** Joins events as far as no report changes a topic or a category that an editor may have chosen. */
function joinable(events: readonly Row[][]): Row[][] {
  const agree = (reports: readonly Row[]) =>
    uniq(compact(reports.map(({ topicId }) => topicId))).length <= 1 &&
    uniq(reports.map(({ category }) => category)).length <= 1 &&
    !reports.some(({ isKeptApart }) => isKeptApart);
  const parts: Row[][] = [];
  for (const reports of events) {
    const part = parts.find((others) => agree([...others, ...reports]));
    if (part) part.push(...reports);
    else parts.push([...reports]);
  }
  return parts;
}
