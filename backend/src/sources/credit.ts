import { articleFields, otherOwnerOf, siteOf, type Source } from '@vrelo/core';
import { intersectionBy } from 'es-toolkit';
import type * as z from 'zod';
import { parseDocuments } from '../db/badDocuments';
import { inPages } from '../db/firestore';
import { refs } from '../db/refs';
import { batchesOf } from '../news/batches';
import { writeNews } from '../news/writeNews';

const creditedSchema = articleFields.pick({
  id: true,
  url: true,
  sourceId: true,
  publishedAt: true,
});
type Credited = z.infer<typeof creditedSchema>;

/** Gives stored articles the sources that they have here. */
export async function changeCredit(moves: readonly Credited[], now: number): Promise<void> {
  for (const batch of batchesOf(moves)) {
    await writeNews(now, async (edit) => {
      const stored = await edit.articles.find(batch.map(({ id }) => id));
      for (const { id, sourceId } of intersectionBy(batch, stored, (article) => article.id)) {
        await edit.articles.update(id, { sourceId });
      }
    });
  }
}

/** Gives a source that is new at its home page the articles that other sources took from there. */
export async function reclaimArticles(homeUrl: string, sources: readonly Source[], now: number) {
  const home = new URL(homeUrl);
  const address = `${siteOf(home)}${home.port && `:${home.port}`}/`;
  for (const start of ['https://', 'https://www.', 'http://', 'http://www.']) {
    const prefix = start + address;
    const onSite = refs.articles.orderBy('url').startAt(prefix).endAt(`${prefix}\uFFFF`);
    for await (const page of inPages(onSite)) {
      const moves = (await parseDocuments(page, creditedSchema)).flatMap((article) => {
        const credited = sources.find(({ id }) => id === article.sourceId);
        const owner = credited && otherOwnerOf(article.url, credited.homeUrl, sources);
        return owner ? { ...article, sourceId: owner.id } : [];
      });
      await changeCredit(moves, now);
    }
  }
}
