import { writeArchive } from './writeArchive';
import type { ArticlePatch } from './writer/ArticleEdits';

type EditorChoices = Pick<ArticlePatch, 'isBreaking' | 'isTop' | 'category'>;

export async function editArticle(id: string, choices: EditorChoices, now: number): Promise<void> {
  await writeArchive(now, ({ articles }) => articles.update(id, choices));
}

export async function removeArticle(id: string, now: number): Promise<void> {
  await writeArchive(now, ({ articles }) => articles.remove(id));
}
