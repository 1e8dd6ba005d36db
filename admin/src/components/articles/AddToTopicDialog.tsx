import type { ListedArticle, Topic } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicChange } from '../../hooks/useTopicChange';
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
  const [topic, setTopic] = useState<Topic | null>(null);
  const [wasTried, setTried] = useState(false);
  const change = useTopicChange({ inDialog: true });
  const moving = articles.filter(({ topicId }) => topicId && topicId !== topic?.id);

  function add() {
    setTried(true);
    const articleIds = articles.map(({ id }) => id);
    if (topic) change.mutate({ action: 'add', id: topic.id, articleIds }, { onSuccess: onDone });
  }

  return (
    <FormDialog
      title={t('chosen.addTitle', { count: articles.length })}
      submitLabel={t('topics:add.submit')}
      problem={wasTried && !topic ? t('topics:chooseTopic') : change.problem}
      isWide
      isBusy={change.isPending}
      onSubmit={add}
      onClose={onClose}
    >
      <TopicPicker value={topic} onChange={setTopic} />
      {moving.length > 0 && (
        <Callout tone="accent">{t('chosen.moving', { count: moving.length })}</Callout>
      )}
    </FormDialog>
  );
}
