import { useTranslation } from 'react-i18next';
import { useTopicChange } from '../../hooks/topics/useTopicChange';
import { useTopicChoice } from '../../hooks/topics/useTopicChoice';
import { FormDialog } from '../ui/FormDialog';
import { TopicPicker } from './TopicPicker';
import type { TopicDialogProps } from './topicTask';

export function MergeDialog({ topic: { id, title }, onClose }: TopicDialogProps) {
  const { t } = useTranslation('topics');
  const choice = useTopicChoice();
  const change = useTopicChange({ inDialog: true });

  function merge() {
    const intoId = choice.submit();
    if (intoId) change.mutate({ action: 'merge', id, intoId }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('merge.title')}
      submitLabel={t('merge.action')}
      isWide
      isBusy={change.isPending}
      problem={choice.problem ?? change.problem}
      onSubmit={merge}
      onClose={onClose}
    >
      <p className="break-words text-muted">{t('merge.hint', { title })}</p>
      <TopicPicker {...choice.picker} exceptId={id} />
    </FormDialog>
  );
}
