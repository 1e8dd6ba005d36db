import type { Suggestion, Topic } from '@vrelo/core';
import { CircleCheck, Layers, ListPlus, Merge } from 'lucide-react';
import { useState, type MouseEvent } from 'react';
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
    onClick({ detail: clickCount }: MouseEvent) {
      // The second click of a double click can land on the suggestion that has moved up.
      if (clickCount < 2) mutate({ kind, id, topicId: topic.id, isAccepted });
    },
  });
  return (
    <li className="grid items-center gap-x-6 gap-y-3 p-4 sm:px-6 md:grid-cols-2 xl:grid-cols-[1fr_1fr_16.5rem]">
      <div className="min-w-0">
        <p className="mb-1 text-xs font-semibold uppercase tracking-wider text-muted">
          {t(`${kind}.question`)}
        </p>
        {kind === 'merge' ? <TopicLine topic={other} /> : <ArticleLine article={other} isPlain />}
      </div>
      <div className="flex min-w-0 gap-2 rounded-lg bg-subtle p-3">
        <Layers className="mt-0.5 size-4 shrink-0 text-accent" />
        <TopicLine topic={topic} />
      </div>
      <div className="flex max-w-[16.5rem] gap-2">
        <Button variant="secondary" icon={ICONS[kind]} className="grow" {...answering(true)}>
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
