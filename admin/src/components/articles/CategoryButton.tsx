import type { ListedArticle } from '@vrelo/core';
import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import type { OnTask } from './ArticleTaskDialog';

interface CategoryButtonProps {
  article: ListedArticle;
  onTask: OnTask;
}

export function CategoryButton({ article, onTask }: CategoryButtonProps) {
  const { t } = useTranslation(['articles', 'common']);
  return (
    <button
      type="button"
      title={t('recategorise.title')}
      onClick={() => onTask({ kind: 'recategorise', article })}
      className="flex min-h-11 items-center gap-1.5 rounded-lg text-edge hover:text-ink"
    >
      <Badge tone={article.category}>{t(`common:category.${article.category}`)}</Badge>
      <Pencil className="size-3.5" />
    </button>
  );
}
