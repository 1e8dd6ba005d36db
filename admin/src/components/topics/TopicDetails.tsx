import type { Topic } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../layout/Page';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Coverage, StatusBadge } from './TopicBadges';
import { MemberTable } from './MemberTable';
import { TOPIC_TASKS, TopicTaskDialog, type TopicTask } from './TopicTaskDialog';

interface TopicDetailsProps {
  topic: Topic;
  listAddress: string;
}

export function TopicDetails({ topic, listAddress }: TopicDetailsProps) {
  const { t } = useTranslation(['topics', 'common']);
  const [task, setTask] = useState<TopicTask['kind'] | null>(null);

  const counts = [
    t('common:articleCount', { count: topic.articleCount }),
    t('common:sourceCount', { count: topic.sourceIds.length }),
    t('eventCount', { count: topic.eventCount }),
  ];
  const actions = TOPIC_TASKS.map(({ kind, icon }) => (
    <Button
      key={kind}
      variant={kind === 'add' ? 'primary' : 'secondary'}
      icon={icon}
      onClick={() => setTask(kind)}
    >
      {t(`${kind}.action`)}
    </Button>
  ));
  return (
    <Page
      title={topic.title}
      subtitle={counts.join(' · ')}
      parent={{ to: listAddress, label: t('all') }}
      actions={actions}
    >
      {topic.status === 'archived' && <Callout tone="caution">{t('archivedHint')}</Callout>}
      <Card isFlush>
        <div className="flex flex-wrap items-center gap-x-4 gap-y-2 border-b p-4 sm:px-6">
          <StatusBadge status={topic.status} />
          <Coverage topic={topic} />
        </div>
        <MemberTable topic={topic} />
      </Card>
      {task && <TopicTaskDialog kind={task} topic={topic} onClose={() => setTask(null)} />}
    </Page>
  );
}
