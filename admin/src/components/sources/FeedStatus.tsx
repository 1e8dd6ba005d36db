import { DAY, type FeedHealth } from '@vrelo/core';
import { formatTimeOfDay } from '@vrelo/core/dates';
import { CircleAlert, CircleCheck, Clock, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { Moment } from '../ui/Moment';
import { FeedFaultText } from './FeedFaultText';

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
  if (!health) return <Verdict state="waiting">{t('health.waitingHint')}</Verdict>;

  const { failure, lastSuccessAt, itemCount, skippedCount, checkedAt, newestItemAt } = health;
  if (failure) {
    return (
      <Verdict state="failing">
        <span className="block text-sm text-ink">
          <FeedFaultText fault={failure.fault} detail={failure.detail} />
        </span>
        {t(lastSuccessAt === null ? 'health.neverWorked' : 'health.lastWorked')}{' '}
        {lastSuccessAt !== null && <Moment time={lastSuccessAt} />}
        {` · ${t('health.nextTry', { time: formatTimeOfDay(failure.retryAt) })}`}
      </Verdict>
    );
  }
  if (itemCount === 0) return <Verdict state="idle">{t('health.idleHint')}</Verdict>;
  if (newestItemAt !== null && checkedAt - newestItemAt > STALE_AGE) {
    return (
      <Verdict state="stale">
        {t('health.staleHint')} <Moment time={newestItemAt} />.
      </Verdict>
    );
  }
  return (
    <Verdict state="working">
      {t('common:articleCount', { count: itemCount })} · {t('health.checked')}{' '}
      <Moment time={checkedAt} />
      {skippedCount > 0 && ` · ${t('health.skipped', { count: skippedCount })}`}
    </Verdict>
  );
}

interface VerdictProps {
  state: keyof typeof LOOKS;
  children: ReactNode;
}

function Verdict({ state, children }: VerdictProps) {
  const { t } = useTranslation('sources');
  return (
    <div className="flex flex-wrap items-start gap-x-2 gap-y-1">
      <Badge {...LOOKS[state]}>{t(`health.${state}`)}</Badge>
      <p className="min-w-0 grow basis-56 text-xs leading-5 text-muted">{children}</p>
    </div>
  );
}
