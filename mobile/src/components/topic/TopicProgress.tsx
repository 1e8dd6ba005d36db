import type { Topic } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useRelativeTime } from '@/hooks/time';

interface TopicProgressProps {
  topic: Topic;
}

/** Text such as "7 articles · 2 hours ago". */
export function TopicProgress({ topic }: TopicProgressProps) {
  const { t } = useTranslation('topic');
  const age = useRelativeTime(topic.lastArticleAt);
  const state = topic.status === 'archived' ? t('archivedLabel') : age;
  return `${t('articles', { count: topic.articleCount })} · ${state}`;
}
