import type { ListedArticle } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useTopicChange } from '../../hooks/topics/useTopicChange';
import { useTopicChoice } from '../../hooks/topics/useTopicChoice';
import { TopicPicker } from '../topics/TopicPicker';
import { Callout } from '../ui/Callout';
import { FormDialog } from '../ui/FormDialog';

interface AddToTopicDialogProps {
  articles: ListedArticle[];
  onDone: () => void;
  onClose: () => void;
}

export function AddToTopicDialog({ articles, onDone, onClose }: AddToTopicDialogProps) {
  const { t } = useTranslation(['articles', 'topics']);
  const choice = useTopicChoice();
  const change = useTopicChange({ inDialog: true });
  const moving = articles.filter(({ topicId }) => topicId && topicId !== choice.picker.value?.id);

  function add() {
    const id = choice.submit();
    const articleIds = articles.map((article) => article.id);
    if (id) change.mutate({ action: 'add', id, articleIds }, { onSuccess: onDone });
  }

  return (
    <FormDialog
      title={t('chosen.addTitle', { count: articles.length })}
      submitLabel={t('topics:add.submit')}
      problem={choice.problem ?? change.problem}
      isWide
      isBusy={change.isPending}
      onSubmit={add}
      onClose={onClose}
    >
      <TopicPicker {...choice.picker} />
      {moving.length > 0 && (
        <Callout tone="accent">{t('chosen.moving', { count: moving.length })}</Callout>
      )}
    </FormDialog>
  );
}
