import { MINUTE, type Overview } from '@vrelo/core';
import { CircleCheck, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/time';
import { FeedStatus } from '../sources/FeedStatus';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { OutsideLink, PageLink, shortAddress } from '../ui/Links';
import { Notice } from '../ui/Notice';
import { SourceMark } from '../ui/SourceMark';

/** The feeds of the last run, less those whose source has been disabled since. */
export function enabledFeeds({ lastIngestion, sources }: Overview) {
  return (lastIngestion?.feeds ?? []).flatMap((health) => {
    const source = sources.find(({ id }) => id === health.sourceId);
    return source?.enabled ? [{ ...health, source }] : [];
  });
}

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

/** Three missed runs. */
const LATE_AFTER = 20 * MINUTE;

interface LateIngestionProps {
  lastRunAt: number;
}

export function LateIngestion({ lastRunAt }: LateIngestionProps) {
  const { t } = useTranslation('overview');
  const isLate = useNow(MINUTE) - lastRunAt > LATE_AFTER;
  return isLate && <Callout tone="bad">{t('ingestion.late')}</Callout>;
}
