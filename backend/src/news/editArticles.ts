import { writeNews } from './writeNews';
import type { ArticlePatch } from './writer/ArticleEdits';

type EditorChoices = Pick<ArticlePatch, 'isBreaking' | 'isTop' | 'category'>;

export async function editArticle(id: string, choices: EditorChoices, now: number): Promise<void> {
  await writeNews(now, ({ articles }) => articles.update(id, choices));
}

export async function removeArticle(id: string, now: number): Promise<void> {
  await writeNews(now, ({ articles }) => articles.remove(id));
}
