import type { Overview } from '@vrelo/core';
import { CircleCheck, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FeedStatus } from '../sources/FeedStatus';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { OutsideLink } from '../ui/OutsideLink';
import { PageLink } from '../ui/PageLink';
import { SourceMark } from '../ui/SourceMark';

interface FailingFeedsProps {
  overview: Overview;
}

export function FailingFeeds({ overview: { lastIngestion, sources } }: FailingFeedsProps) {
  const { t } = useTranslation('overview', { keyPrefix: 'feeds' });
  const failing = lastIngestion?.feeds.filter(({ failure }) => failure);
  return (
    <Card title={t('failing')} action={<PageLink to="/sources">{t('all')}</PageLink>} isFlush>
      {!failing && <Notice icon={Clock} title={t('unread')} hint={t('schedule')} />}
      {failing?.length === 0 && (
        <Notice icon={CircleCheck} tone="good" title={t('noneFailing')} hint={t('schedule')} />
      )}
      <ul className="max-h-[21rem] divide-y overflow-y-auto">
        {failing?.map((health) => {
          const source = sources.find(({ id }) => id === health.sourceId);
          return (
            <li key={health.url} className="flex gap-3 p-4 sm:px-6">
              {source && <SourceMark source={source} size={32} />}
              <div className="min-w-0">
                <p className="font-semibold">{source?.name}</p>
                <OutsideLink url={health.url} className="mb-1 inline-block py-1 text-xs text-muted">
                  {health.url}
                </OutsideLink>
                <FeedStatus health={health} />
              </div>
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
