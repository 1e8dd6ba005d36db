import { BellRing, Pencil, Star, Trash2, Zap } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useArticleFlag } from '../../hooks/articles';
import { IconButton } from '../ui/Button';
import type { TaskButtonProps } from './ArticleTaskDialog';
import { CategoryPill } from './CategoryPill';

/** Breaking, top story and push. */
export function FlagButtons({ article, onTask }: TaskButtonProps) {
  const { t } = useTranslation('articles');
  const breaking = useArticleFlag(article, 'isBreaking');
  const top = useArticleFlag(article, 'isTop');
  return (
    <>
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
    </>
  );
}

export function ArticleActions({ article, onTask }: TaskButtonProps) {
  const { t } = useTranslation('articles');
  return (
    <div className="flex justify-end gap-0.5">
      <FlagButtons article={article} onTask={onTask} />
      <IconButton
        icon={Trash2}
        label={t('remove.action')}
        onClick={() => onTask({ kind: 'remove', article })}
      />
    </div>
  );
}

export function CategoryButton({ article, onTask }: TaskButtonProps) {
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
