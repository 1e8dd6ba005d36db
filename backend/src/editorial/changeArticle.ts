import type { ArticleChange } from '@vrelo/core';
import { editArticle, removeArticle } from '../news/editArticle';

export async function applyArticleChange(change: ArticleChange, now: number): Promise<null> {
  if (change.action === 'edit') await editArticle(change.id, change.choices, now);
  else await removeArticle(change.id, now);
  return null;
}
