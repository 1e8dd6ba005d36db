import type { ListedArticle } from '@vrelo/core';
import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { OnTask } from './ArticleTaskDialog';
import { CategoryPill } from './CategoryPill';

interface CategoryButtonProps {
  article: ListedArticle;
  onTask: OnTask;
}

export function CategoryButton({ article, onTask }: CategoryButtonProps) {
  const { t } = useTranslation('articles');
  return (
    <button
      type="button"
      title={t('recategorise.title')}
      onClick={() => onTask({ kind: 'recategorise', article })}
      className="flex min-h-11 items-center gap-1.5 rounded-lg text-edge hover:text-ink"
    >
      <CategoryPill category={article.category} />
      <Pencil className="size-3.5" />
    </button>
  );
}
