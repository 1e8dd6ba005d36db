import type { ListedArticle } from '@vrelo/core';
import { BellRing, Star, Trash2, Zap } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useArticleFlag } from '../../hooks/articles/useArticleFlag';
import { IconButton } from '../ui/IconButton';
import type { OnTask } from './ArticleTaskDialog';

interface ArticleActionsProps {
  article: ListedArticle;
  onTask: OnTask;
}

export function ArticleActions({ article, onTask }: ArticleActionsProps) {
  const { t } = useTranslation('articles');
  const breaking = useArticleFlag(article, 'isBreaking');
  const top = useArticleFlag(article, 'isTop');
  return (
    <div className="flex justify-end gap-0.5">
      <IconButton
        icon={Zap}
        tone="bad"
        label={t('flags.isBreaking')}
        isOn={article.isBreaking}
        isBusy={breaking.isPending}
        onClick={
          article.isBreaking ? breaking.toggle : () => onTask({ kind: 'markBreaking', article })
        }
      />
      <IconButton
        icon={Star}
        label={t('flags.isTop')}
        isOn={article.isTop}
        isBusy={top.isPending}
        onClick={top.toggle}
      />
      <IconButton
        icon={BellRing}
        label={t('push')}
        onClick={() => onTask({ kind: 'push', article })}
      />
      <IconButton
        icon={Trash2}
        label={t('remove.action')}
        onClick={() => onTask({ kind: 'remove', article })}
      />
    </div>
  );
}
