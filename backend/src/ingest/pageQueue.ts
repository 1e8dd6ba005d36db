import { articleFields, DAY, idSchema, instantSchema, newestFirst } from '@vrelo/core';
import { groupBy, pickBy, sortBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';
import { unpackDocument } from '../db/badDocuments';
import { pack } from '../db/packed';
import { refs } from '../db/refs';
import type { ArticleDraft } from '../feeds/draft';
import { fillGaps, visitPages, type PageContent } from '../feeds/pages/articlePages';
import { batchesOf } from '../news/batches';
import { writeNews } from '../news/writeNews';

const PAGES_PER_RUN = 400;
/** A document holds 1 MiB. */
const QUEUE_BYTES = 800_000;
const LONGEST_WAIT = DAY;

const queuedSchema = articleFields
  .pick({ id: true, sourceId: true, url: true, title: true, publishedAt: true })
  .extend({ queuedAt: instantSchema });
type Queued = z.infer<typeof queuedSchema>;

/** The new articles whose pages are yet to be read. Losing it costs pictures, never articles. */
const queueSchema = z.object({
  pages: z.array(queuedSchema),
  /** By source id, for the portals that have asked for a pause. */
  resumeAt: z.record(idSchema, instantSchema),
});

async function readQueue(): Promise<z.infer<typeof queueSchema>> {
  const queue = await unpackDocument(await refs.pageQueue.get(), queueSchema);
  return queue ?? { pages: [], resumeAt: {} };
}

/** Each portal's newest first, and the portals in turns, so that a limit falls on the busiest. */
function inTurns(pages: readonly Queued[]): Queued[] {
  const bySource = Object.values(groupBy(pages.toSorted(newestFirst), ({ sourceId }) => sourceId));
  const turns = bySource.flatMap((own) => own.map((page, turn) => ({ page, turn })));
  return sortBy(turns, ['turn']).map(({ page }) => page);
}

export async function queuePages(drafts: readonly ArticleDraft[], now: number): Promise<void> {
  if (drafts.length === 0) return;
  const queue = await readQueue();
  const added = drafts.map((draft) => queuedSchema.parse({ ...draft, queuedAt: now }));
  let bytes = 0;
  const pages = inTurns(uniqBy([...queue.pages, ...added], ({ id }) => id)).filter(
    (page) => (bytes += Buffer.byteLength(JSON.stringify(page))) <= QUEUE_BYTES,
  );
  await refs.pageQueue.set(pack({ ...queue, pages }));
}

/** Gives stored articles the summaries and pictures that their feeds lacked, from their pages. */
export async function completeFromPages(now: number): Promise<void> {
  const queue = await readQueue();
  if (queue.pages.length === 0) return;
  const waiting = queue.pages.filter(({ queuedAt }) => now - queuedAt < LONGEST_WAIT);
  const resumeAt = pickBy(queue.resumeAt, (time) => time > now);
  const due = inTurns(waiting.filter(({ sourceId }) => !resumeAt[sourceId])).slice(
    0,
    PAGES_PER_RUN,
  );

  const contents = new Map<string, PageContent>();
  const visits = Object.entries(groupBy(due, ({ sourceId }) => sourceId));
  await Promise.all(
    visits.map(async ([sourceId, pages]) => {
      const visit = await visitPages(pages, now);
      for (const [id, content] of visit.contents) contents.set(id, content);
      resumeAt[sourceId] = Math.min(visit.resumeAt, now + LONGEST_WAIT);
    }),
  );

  const fruitful = due.filter(({ id }) => Object.values(contents.get(id) ?? {}).some(Boolean));
  for (const batch of batchesOf(fruitful)) {
    await writeNews(now, async ({ articles }) => {
      for (const article of await articles.find(batch.map(({ id }) => id))) {
        await articles.update(article.id, fillGaps(article, contents.get(article.id)));
      }
    });
  }
  await refs.pageQueue.set(
    pack({ pages: waiting.filter(({ id }) => !contents.has(id)), resumeAt }),
  );
}
