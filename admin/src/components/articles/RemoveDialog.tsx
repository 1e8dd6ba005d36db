import { changeArticleContract, type ListedArticle } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useEditorAction } from '../../hooks/useEditorAction';
import { setChosen } from '../../store/chosenArticles';
import { FormDialog } from '../ui/FormDialog';
import { ArticleLine } from './ArticleLine';

interface RemoveDialogProps {
  article: ListedArticle;
  onClose: () => void;
}

export function RemoveDialog({ article, onClose }: RemoveDialogProps) {
  const { t } = useTranslation('articles', { keyPrefix: 'remove' });
  const removal = useEditorAction(changeArticleContract, {
    success: () => t('done'),
    inDialog: true,
  });

  function onSuccess() {
    setChosen([article], false);
    onClose();
  }

  return (
    <FormDialog
      title={t('title')}
      submitLabel={t('action')}
      isDestructive
      isBusy={removal.isPending}
      problem={removal.problem}
      onSubmit={() => removal.mutate({ action: 'remove', id: article.id }, { onSuccess })}
      onClose={onClose}
    >
      <ArticleLine article={article} />
      <p className="text-muted">{t('detail')}</p>
    </FormDialog>
  );
}
