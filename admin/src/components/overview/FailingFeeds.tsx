import type { Overview } from '@vrelo/core';
import { CircleCheck, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FeedStatus } from '../sources/FeedStatus';
import { shortAddress } from '../sources/shortAddress';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { OutsideLink } from '../ui/OutsideLink';
import { PageLink } from '../ui/PageLink';
import { SourceMark } from '../ui/SourceMark';
import { enabledFeeds } from './enabledFeeds';

interface FailingFeedsProps {
  overview: Overview;
}

export function FailingFeeds({ overview }: FailingFeedsProps) {
  const { t } = useTranslation('overview', { keyPrefix: 'feeds' });
  const failing = enabledFeeds(overview).filter(({ failure }) => failure);
  return (
    <Card title={t('failing')} action={<PageLink to="/sources">{t('all')}</PageLink>} isFlush>
      {!overview.lastIngestion && <Notice icon={Clock} title={t('unread')} hint={t('schedule')} />}
      {overview.lastIngestion && failing.length === 0 && (
        <Notice icon={CircleCheck} tone="good" title={t('noneFailing')} hint={t('schedule')} />
      )}
      <ul className="max-h-[21rem] divide-y overflow-y-auto">
        {failing.map(({ source, ...health }) => (
          <li key={health.url} className="flex gap-3 p-4 sm:px-6">
            <SourceMark source={source} size={32} />
            <div className="min-w-0 grow">
              <p className="break-words font-semibold">{source.name}</p>
              <OutsideLink url={health.url} className="mb-1 inline-block py-1 text-xs text-muted">
                {shortAddress(health.url)}
              </OutsideLink>
              <FeedStatus health={health} />
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
