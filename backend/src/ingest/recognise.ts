import { difference } from 'es-toolkit';
import { FieldPath, type DocumentReference } from 'firebase-admin/firestore';
import pMap from 'p-map';
import * as z from 'zod';
import { queriesFor } from '../db/firestore';
import { refs } from '../db/refs';
import { mergeAliases, namesOf, type ArticleDraft } from '../feeds/draft';
import { articleIdOf } from '../feeds/url/articleId';

const QUERIES_AT_ONCE = 8;

/** A tombstone has only aliases, and one of release 1.0 not even those. */
const recordSchema = z.object({
  aliases: z.array(z.string()).catch([]),
  sourceId: z.string().optional().catch(undefined),
  title: z.string().optional().catch(undefined),
  url: z.url().optional().catch(undefined),
});

/** A stored article, or the tombstone of one. */
interface ArticleRecord extends z.infer<typeof recordSchema> {
  ref: DocumentReference;
  isRemoved: boolean;
}

export interface Recognised {
  /** With the id of its record, whatever its link is now. */
  draft: ArticleDraft;
  /** Absent for a new article. */
  record: ArticleRecord | undefined;
}

/** Finds what is on record of each draft: by its link, else by an alias, else by a former link. */
export async function recognise(
  drafts: readonly ArticleDraft[],
  mayBeOnRecord: (name: string) => boolean = () => true,
): Promise<Recognised[]> {
  const records = new Map<ArticleDraft, ArticleRecord | undefined>();
  const unknown = () => drafts.filter((draft) => !records.get(draft));

  for (const recordsBy of [recordsById, recordsByAlias]) {
    const found = await recordsBy(unknown().flatMap(namesOf).filter(mayBeOnRecord));
    for (const draft of unknown()) {
      records.set(draft, namesOf(draft).flatMap((name) => found.get(name) ?? [])[0]);
    }
  }

  // Only its id finds a tombstone of release 1.0. The articles found above show the old domain.
  const formerOrigins = new Map<string, string>();
  for (const [{ id, sourceId }, record] of records) {
    if (record?.url && record.ref.id !== id)
      formerOrigins.set(sourceId, new URL(record.url).origin);
  }
  const moved = unknown().flatMap((draft) => {
    const origin = formerOrigins.get(draft.sourceId);
    if (!origin || !mayBeOnRecord(draft.id)) return [];
    const { pathname, search } = new URL(draft.url);
    return [{ draft, formerId: articleIdOf(new URL(origin + pathname + search)) }];
  });
  const byFormerId = await recordsById(moved.map(({ formerId }) => formerId));
  for (const { draft, formerId } of moved) {
    const record = byFormerId.get(formerId);
    if (record?.isRemoved === true || record?.title === draft.title) records.set(draft, record);
  }

  return drafts.map((draft) => {
    const record = records.get(draft);
    if (!record || record.ref.id === draft.id) return { draft, record };
    // The id of the new link becomes an alias, so that it finds the article under any later title.
    return { draft: { ...draft, id: record.ref.id, aliases: namesOf(draft) }, record };
  });
}

/** Keeps a removed article's aliases current while it is listed, as a revision does a stored one's. */
export async function updateTombstones(recognised: readonly Recognised[]): Promise<void> {
  for (const { draft, record } of recognised) {
    if (!record?.isRemoved || difference(draft.aliases ?? [], record.aliases).length === 0)
      continue;
    await record.ref.set({ aliases: mergeAliases(draft.aliases, record.aliases) }, { merge: true });
  }
}

async function recordsById(ids: readonly string[]): Promise<Map<string, ArticleRecord>> {
  const records = await findRecords(FieldPath.documentId(), 'in', ids);
  return new Map(records.map((record) => [record.ref.id, record]));
}

async function recordsByAlias(aliases: readonly string[]): Promise<Map<string, ArticleRecord>> {
  const records = await findRecords('aliases', 'array-contains-any', aliases);
  return new Map(records.flatMap((record) => record.aliases.map((alias) => [alias, record])));
}

/**
 * Articles come last, so that in a map one wins over its removed double. A query that finds nothing
 * costs one read, where looking up its ids would cost one each.
 */
async function findRecords(
  field: string | FieldPath,
  operator: 'in' | 'array-contains-any',
  values: readonly string[],
): Promise<ArticleRecord[]> {
  const queries = [refs.tombstones, refs.articles].flatMap((collection) =>
    queriesFor(collection, field, operator, values),
  );
  const answers = await pMap(queries, (query) => query.get(), { concurrency: QUERIES_AT_ONCE });
  return answers
    .flatMap(({ docs }) => docs)
    .map((found) => ({
      ...recordSchema.parse(found.data()),
      ref: found.ref,
      isRemoved: found.ref.parent.isEqual(refs.tombstones),
    }));
}
