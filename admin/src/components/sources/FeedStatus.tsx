import { DAY, type FeedFault, type FeedHealth } from '@vrelo/core';
import { formatTimeOfDay } from '@vrelo/core/dates';
import { CircleAlert, CircleCheck, Clock, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { ElapsedTime } from '../ui/ElapsedTime';

/** Longer than a weekend with a holiday on either side. */
const STALE_AGE = 5 * DAY;

const LOOKS = {
  working: { tone: 'good', icon: CircleCheck },
  idle: { tone: 'caution', icon: TriangleAlert },
  stale: { tone: 'caution', icon: TriangleAlert },
  failing: { tone: 'bad', icon: CircleAlert },
  waiting: { tone: 'muted', icon: Clock },
} as const;

interface FeedStatusProps {
  /** Missing until a run has tried the feed. */
  health: FeedHealth | undefined;
}

export function FeedStatus({ health }: FeedStatusProps) {
  const { t } = useTranslation(['sources', 'common']);
  if (!health) return <StatusLine state="waiting">{t('health.waitingHint')}</StatusLine>;

  const { failure, lastSuccessAt, itemCount, skippedCount, checkedAt, newestItemAt } = health;
  if (failure) {
    return (
      <StatusLine state="failing">
        <span className="block text-sm text-ink">
          <FeedFaultText fault={failure.fault} detail={failure.detail} />
        </span>
        {t(lastSuccessAt === null ? 'health.neverWorked' : 'health.lastWorked')}{' '}
        {lastSuccessAt !== null && <ElapsedTime time={lastSuccessAt} />}
        {` · ${t('health.nextTry', { time: formatTimeOfDay(failure.retryAt) })}`}
      </StatusLine>
    );
  }
  const skipped = skippedCount > 0 && t('health.skipped', { count: skippedCount });
  if (itemCount === 0) {
    return (
      <StatusLine state="idle">
        {t('health.idleHint')} {skipped}
      </StatusLine>
    );
  }
  if (newestItemAt !== null && checkedAt - newestItemAt > STALE_AGE) {
    return (
      <StatusLine state="stale">
        {t('health.staleHint')} <ElapsedTime time={newestItemAt} />.
      </StatusLine>
    );
  }
  return (
    <StatusLine state="working">
      {t('common:articleCount', { count: itemCount })} · {t('health.checked')}{' '}
      <ElapsedTime time={checkedAt} />
      {health.waitingCount > 0 && ` · ${t('health.backlog', { number: health.waitingCount })}`}
      {skipped && ` · ${skipped}`}
    </StatusLine>
  );
}

interface StatusLineProps {
  state: keyof typeof LOOKS;
  children: ReactNode;
}

function StatusLine({ state, children }: StatusLineProps) {
  const { t } = useTranslation('sources');
  return (
    <div className="flex flex-wrap items-start gap-x-2 gap-y-1">
      <Badge {...LOOKS[state]}>{t(`health.${state}`)}</Badge>
      <p className="min-w-0 grow basis-56 text-xs leading-5 text-muted">{children}</p>
    </div>
  );
}

const PERMANENT_FAULTS: Record<string, 'notFound' | 'forbidden'> = {
  'HTTP 401': 'forbidden',
  'HTTP 403': 'forbidden',
  'HTTP 404': 'notFound',
  'HTTP 410': 'notFound',
};

interface FeedFaultTextProps {
  fault: FeedFault;
  detail: string | null;
}

export function FeedFaultText({ fault, detail }: FeedFaultTextProps) {
  const { t } = useTranslation('sources');
  const permanent = fault === 'httpStatus' ? PERMANENT_FAULTS[detail ?? ''] : undefined;
  return (
    <>
      {t(`faults.${permanent ?? fault}`, { detail: detail ?? '' })}
      {detail && fault !== 'wrongEncoding' && ` (${detail})`}
    </>
  );
}
