import type { Suggestion, Topic } from '@vrelo/core';
import { CircleCheck, CornerDownRight, ListPlus, Merge } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useSuggestionAnswer, useSuggestions } from '../../hooks/desk';
import { ArticleLine } from '../articles/ArticleLine';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { ElapsedTime } from '../ui/ElapsedTime';

export function Suggestions() {
  const { t } = useTranslation('desk', { keyPrefix: 'suggestions' });
  const [isPointedAt, setPointedAt] = useState(false);
  const query = useSuggestions(isPointedAt);
  const count = query.data?.count ?? 0;
  return (
    <div onPointerEnter={() => setPointedAt(true)} onPointerLeave={() => setPointedAt(false)}>
      <Card
        title={t('title')}
        hint={t('hint')}
        action={count > 0 && <Badge tone="accent">{count}</Badge>}
        isFlush
      >
        <Loaded query={query} skeletonRows={2}>
          {({ suggestions }) =>
            suggestions.length === 0 ? (
              <Notice icon={CircleCheck} tone="good" title={t('none')} />
            ) : (
              <ul aria-label={t('title')} className="divide-y">
                {suggestions.map((it) => (
                  <SuggestionRow key={`${it.id} ${it.topic.id}`} suggestion={it} />
                ))}
              </ul>
            )
          }
        </Loaded>
      </Card>
    </div>
  );
}

const ICONS = { merge: Merge, join: ListPlus };

interface SuggestionRowProps {
  suggestion: Suggestion;
}

function SuggestionRow({ suggestion }: SuggestionRowProps) {
  const { t } = useTranslation('desk', { keyPrefix: 'suggestions' });
  const { kind, id, topic, other } = suggestion;
  const { mutate, isPending, variables } = useSuggestionAnswer();
  const answering = (isAccepted: boolean) => ({
    disabled: isPending,
    isBusy: isPending && variables.isAccepted === isAccepted,
    onClick: () => mutate({ kind, id, topicId: topic.id, isAccepted }),
  });
  return (
    <li className="space-y-2 p-4 sm:px-6">
      <p className="text-xs font-semibold uppercase tracking-wider text-muted">
        {t(`${kind}.question`)}
      </p>
      {kind === 'merge' ? <TopicLine topic={other} /> : <ArticleLine article={other} isPlain />}
      <div className="flex gap-2 rounded-lg bg-subtle p-3">
        <CornerDownRight className="mt-0.5 size-4 shrink-0 text-accent" />
        <TopicLine topic={topic} />
      </div>
      <div className="flex gap-2 pt-1">
        <Button variant="secondary" icon={ICONS[kind]} {...answering(true)}>
          {t(`${kind}.accept`)}
        </Button>
        <Button variant="plain" {...answering(false)}>
          {t('dismiss')}
        </Button>
      </div>
    </li>
  );
}

interface TopicLineProps {
  topic: Topic;
}

function TopicLine({ topic: { id, title, articleCount, lastArticleAt } }: TopicLineProps) {
  const { t } = useTranslation();
  return (
    <div className="min-w-0">
      <Link to={`/topics/${id}`} className="headline font-semibold">
        {title}
      </Link>
      <p className="mt-0.5 text-xs text-muted">
        {t('articleCount', { count: articleCount })} · <ElapsedTime time={lastArticleAt} />
      </p>
    </div>
  );
}
