import { CATEGORIES, changeArticleContract, type Article } from '@vrelo/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorAction } from '../../hooks/actions';
import { unchoose } from '../../store/chosenArticles';
import { PushDialog } from '../pushes/PushDialog';
import { FormDialog } from '../ui/FormDialog';
import { ArticleLine } from './ArticleLine';
import { CATEGORY_ICONS } from './CategoryPill';
import { EventDialog } from './EventDialog';

export interface ArticleTask {
  kind: 'markBreaking' | 'push' | 'recategorise' | 'remove' | 'openEvent';
  article: Article;
}

export type OnTask = (task: ArticleTask) => void;

export interface TaskButtonProps {
  article: Article;
  onTask: OnTask;
}

interface ArticleTaskDialogProps extends ArticleTask {
  onClose: () => void;
}

/** Belongs to the page, since an article's row may leave the list while its dialog is open. */
export function ArticleTaskDialog({ kind, ...dialog }: ArticleTaskDialogProps) {
  if (kind === 'remove') {
    return (
      <RemoveDialog id={dialog.article.id} onClose={dialog.onClose}>
        <ArticleLine article={dialog.article} />
      </RemoveDialog>
    );
  }
  if (kind === 'recategorise') return <RecategoriseDialog {...dialog} />;
  if (kind === 'openEvent') return <EventDialog {...dialog} />;
  return <PushDialog {...dialog} marksBreaking={kind === 'markBreaking'} />;
}

interface RecategoriseDialogProps {
  article: Article;
  onClose: () => void;
}

function RecategoriseDialog({ article, onClose }: RecategoriseDialogProps) {
  const { t } = useTranslation(['articles', 'common']);
  const [category, setCategory] = useState(article.category);
  const edit = useEditorAction(changeArticleContract, {
    changes: ['articles', 'desk', 'overview'],
    success: () => t('recategorise.done', { category: t(`common:category.${category}`) }),
    inDialog: true,
  });
  return (
    <FormDialog
      title={t('recategorise.title')}
      submitLabel={t('common:save')}
      isBusy={edit.isPending}
      problem={edit.problem}
      onSubmit={() =>
        edit.mutate(
          { action: 'edit', id: article.id, choices: { category } },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      <fieldset className="grid gap-2 sm:grid-cols-2">
        <legend className="mb-4 font-semibold [overflow-wrap:anywhere]">{article.title}</legend>
        {CATEGORIES.map((choice) => {
          const Icon = CATEGORY_ICONS[choice];
          return (
            <label
              key={choice}
              className="flex min-h-11 cursor-pointer items-center gap-3 rounded-lg border px-3 font-medium hover:bg-subtle has-[:checked]:border-accent has-[:checked]:bg-accent-tint"
            >
              <Icon className={`size-4 text-${choice}`} />
              {t(`common:category.${choice}`)}
              <input
                type="radio"
                name="category"
                checked={choice === category}
                onChange={() => setCategory(choice)}
                className="ml-auto size-4 accent-accent"
              />
            </label>
          );
        })}
      </fieldset>
      <p className="text-muted">{t('recategorise.hint')}</p>
    </FormDialog>
  );
}

interface RemoveDialogProps {
  id: string;
  onClose: () => void;
  /** Names the article. */
  children: ReactNode;
}

export function RemoveDialog({ id, onClose, children }: RemoveDialogProps) {
  const { t } = useTranslation('articles', { keyPrefix: 'remove' });
  const removal = useEditorAction(changeArticleContract, {
    changes: ['articles', 'topics', 'desk', 'suggestions', 'overview'],
    success: () => t('done'),
    inDialog: true,
  });

  function onSuccess() {
    unchoose([id]);
    onClose();
  }

  return (
    <FormDialog
      title={t('title')}
      submitLabel={t('action')}
      isDestructive
      isBusy={removal.isPending}
      problem={removal.problem}
      onSubmit={() => removal.mutate({ action: 'remove', id }, { onSuccess })}
      onClose={onClose}
    >
      {children}
      <p className="text-muted">{t('detail')}</p>
    </FormDialog>
  );
}
