import type { ListedArticle } from '@vrelo/core';
import { Layers } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

interface TopicLinkProps {
  article: ListedArticle;
}

export function TopicLink({ article: { topicId, topicTitle } }: TopicLinkProps) {
  const { t } = useTranslation('articles');
  if (!topicId || !topicTitle) return null;
  const label = t('topic', { title: topicTitle });
  return (
    <Link
      to={`/topics/${topicId}`}
      title={label}
      aria-label={label}
      className="inline-grid min-h-6 max-w-56 grid-flow-col items-center gap-1 rounded font-medium text-accent hover:underline"
    >
      <Layers className="size-3.5" />
      <span className="truncate">{topicTitle}</span>
    </Link>
  );
}
