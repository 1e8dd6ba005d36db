import { randomBytes } from 'node:crypto';
import type { Article } from '@vrelo/core';
import { MissingError } from './stored';
import { writeNews } from './writeNews';

type EditorChoices = Partial<Pick<Article, 'isBreaking' | 'isTop' | 'category'>>;

/** Not the article's own id, which the event that it leaves may have. */
export const newEventId = () => randomBytes(10).toString('hex');

/** A category covers the article's event. Flagging it as breaking, also again, gives it the banner. */
export async function editArticle(id: string, choices: EditorChoices, now: number): Promise<void> {
  const { isBreaking, isTop, category } = choices;
  await writeNews(now, async ({ articles, events }) => {
    const [article] = await articles.find([id]);
    if (!article) throw new MissingError('article', id);
    if (isTop !== undefined) await articles.update(id, { isTop });
    if (isBreaking !== undefined) {
      await articles.update(id, { isBreaking, breakingAt: isBreaking ? now : undefined });
    }
    if (category !== undefined) {
      const reports = await events.reports(article.eventId);
      await articles.updateAll(reports, { category, hasChosenCategory: true });
    }
  });
}

export async function removeArticle(id: string, now: number): Promise<void> {
  await writeNews(now, ({ articles }) => articles.remove(id));
}

/** Makes a wrongly folded report an event of its own, in the same topic. */
export async function partReport(id: string, now: number): Promise<void> {
  await writeNews(now, ({ articles }) => articles.update(id, { eventId: newEventId() }));
}

/** The event that is joined keeps its topic, and the category that an editor gave it. */
export async function joinEvents(id: string, intoId: string, now: number): Promise<void> {
  if (id === intoId) return;
  await writeNews(now, async ({ events }) => {
    const [reports, into] = [await events.reports(id), await events.reports(intoId)];
    if (reports.length === 0) throw new MissingError('article', id);
    if (into.length === 0) throw new MissingError('article', intoId);
    await events.join([...into, ...reports]);
  });
}
