import { attempt, orderBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';
import { db } from '../db/firestore';
import { pack, unpack } from '../db/packed';
import { refs } from '../db/refs';
import { LINK_WINDOW, type SuggestedLink } from '../topics/linkArticles';
import { addToTopic, keepOut, mergeTopics } from './editTopics';
import { readRowsSince } from './readNews';
import { readManifest, type Manifest } from './shards/manifest';
import { writeNews } from './writeNews';

const LINKS_KEPT = 300;

const suggestedLinksSchema = z.array(
  z.object({
    kind: z.enum(['merge', 'join']),
    id: z.string(),
    topicId: z.string(),
    likelihood: z.number(),
  }),
);

/** `id` is a topic to merge into `topicId`, or an event to join it. */
type Pair = Pick<SuggestedLink, 'id' | 'topicId'>;

/** A merge is the same question whichever way it is put. */
const keyOf = ({ id, topicId }: Pair) => [id, topicId].sort().join();

/** What the linker must not undo. */
export function editorChoicesOf({ topicChoices }: Manifest) {
  const choices = Object.entries(topicChoices);
  const edited = choices.filter(([, { namedAt, wasSplit }]) => namedAt !== undefined || wasSplit);
  return {
    topicIds: new Set(edited.map(([id]) => id)),
    dismissed: choices.flatMap(([topicId, { dismissedIds = [] }]) =>
      dismissedIds.map((id) => ({ id, topicId })),
    ),
  };
}

/** The latest first. They are only suggestions, so a damaged document starts again empty. */
async function readSuggestedLinks(): Promise<SuggestedLink[]> {
  const snapshot = await refs.suggestedLinks.get();
  return attempt(() => unpack(snapshot, suggestedLinksSchema))[1] ?? [];
}

export async function keepSuggestedLinks(raised: readonly SuggestedLink[]): Promise<void> {
  if (raised.length === 0) return;
  const suggestedLinks = uniqBy([...raised, ...(await readSuggestedLinks())], keyOf);
  await refs.suggestedLinks.set(pack(suggestedLinks.slice(0, LINKS_KEPT)));
}

/** What the linker was unsure of and nobody has decided since, the likeliest first. */
export async function listSuggestedLinks(): Promise<SuggestedLink[]> {
  const [suggestedLinks, manifest] = await Promise.all([readSuggestedLinks(), readManifest(db)]);
  const newest = manifest?.shards.at(-1)?.newest;
  if (!manifest || newest === undefined) return [];
  const rows = await readRowsSince(newest - LINK_WINDOW);
  const topicIds = new Set(rows.map(({ topicId }) => topicId));
  const loose = rows.filter(({ topicId, isKeptApart }) => topicId === null && !isKeptApart);
  const looseIds = new Set(loose.map(({ eventId }) => eventId));
  const dismissed = new Set(editorChoicesOf(manifest).dismissed.map(keyOf));
  const isOpen = (link: SuggestedLink) =>
    topicIds.has(link.topicId) &&
    (link.kind === 'merge' ? topicIds : looseIds).has(link.id) &&
    !dismissed.has(keyOf(link));
  return orderBy(suggestedLinks.filter(isOpen), ['likelihood'], ['desc']);
}

export async function acceptSuggestedLink(
  link: Omit<SuggestedLink, 'likelihood'>,
  now: number,
): Promise<void> {
  const { kind, id, topicId } = link;
  if (kind === 'join') {
    const { docs } = await refs.articles.where('eventId', '==', id).select().limit(1).get();
    return addToTopic(
      topicId,
      docs.map((report) => report.id),
      now,
    );
  }
  // An editor's title outlasts the merge.
  const choices = (await readManifest(db))?.topicChoices ?? {};
  const isNamed = (it: string) => choices[it]?.namedAt !== undefined;
  return isNamed(id) && !isNamed(topicId)
    ? mergeTopics(topicId, id, now)
    : mergeTopics(id, topicId, now);
}

/** For good: the linker neither does it nor asks again. */
export async function dismissSuggestedLink({ id, topicId }: Pair, now: number): Promise<void> {
  await writeNews(now, (edit) => keepOut(edit, topicId, [id]));
}
