import { useTranslation } from 'react-i18next';
import { useArticleChoice } from '../../hooks/articles/useArticleChoice';
import { useTopicChange } from '../../hooks/topics/useTopicChange';
import { FormDialog } from '../ui/FormDialog';
import { ArticlePicker } from './ArticlePicker';
import type { TopicDialogProps } from './topicTask';

export function AddArticlesDialog({ topic: { id }, onClose }: TopicDialogProps) {
  const { t } = useTranslation('topics');
  const choice = useArticleChoice();
  const change = useTopicChange({ inDialog: true });

  function add() {
    const articleIds = choice.submit();
    if (articleIds) change.mutate({ action: 'add', id, articleIds }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('add.action')}
      submitLabel={t('add.submit')}
      isWide
      isDirty={choice.picker.value.length > 0}
      isBusy={change.isPending}
      problem={choice.problem ?? change.problem}
      onSubmit={add}
      onClose={onClose}
    >
      <ArticlePicker {...choice.picker} intoId={id} />
    </FormDialog>
  );
}
