import type { Topic } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicChange } from '../../hooks/useTopicChange';
import { FormDialog } from '../ui/FormDialog';
import { TopicPicker } from './TopicPicker';
import type { TopicDialogProps } from './topicTask';

export function MergeDialog({ topic: { id, title }, onClose }: TopicDialogProps) {
  const { t } = useTranslation('topics');
  const [successor, setSuccessor] = useState<Topic | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);
  const change = useTopicChange({ inDialog: true });

  function merge() {
    setSubmitted(true);
    if (successor)
      change.mutate({ action: 'merge', id, intoId: successor.id }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('merge.title')}
      submitLabel={t('merge.action')}
      isWide
      isBusy={change.isPending}
      problem={wasSubmitted && !successor ? t('chooseTopic') : change.problem}
      onSubmit={merge}
      onClose={onClose}
    >
      <p className="break-words text-muted">{t('merge.hint', { title })}</p>
      <TopicPicker value={successor} onChange={setSuccessor} exceptId={id} />
    </FormDialog>
  );
}
