import type { UseQueryResult } from '@tanstack/react-query';
import { heldBackSchema, type HeldBack, type PushPreview } from '@vrelo/core';
import { Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { usePushReach } from '../../hooks/pushes';
import { formatNumber } from '../../i18n/i18n';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

interface AudienceProps {
  audience: UseQueryResult<PushPreview>;
}

export function Audience({ audience: { data, isError, refetch } }: AudienceProps) {
  const { t } = useTranslation(['pushes', 'common']);
  const withoutCount = t(isError ? 'audience.failed' : 'audience.counting');
  return (
    <div role="status" className="space-y-3 rounded-lg bg-subtle p-4">
      <div className="flex flex-wrap items-center gap-2">
        <Smartphone className="size-5 text-accent" />
        <p className="flex-1 text-base font-bold">
          {data ? t('audience.recipients', { count: data.recipients }) : withoutCount}
        </p>
        {isError && (
          <Button variant="secondary" onClick={() => void refetch()}>
            {t('common:retry')}
          </Button>
        )}
      </div>
      {data && <HeldBackList heldBack={data.heldBack} />}
    </div>
  );
}

interface HeldBackListProps {
  heldBack: HeldBack;
}

export function HeldBackList({ heldBack }: HeldBackListProps) {
  const { t, i18n } = useTranslation('pushes', { keyPrefix: 'heldBack' });
  const reasons = heldBackSchema.keyof().options.filter((reason) => heldBack[reason] > 0);
  const count = reasons.reduce((sum, reason) => sum + heldBack[reason], 0);
  if (count === 0) return <p className="text-muted">{t('none')}</p>;
  return (
    <div>
      <p className="font-semibold">{t('total', { count })}</p>
      <dl className="text-muted">
        {reasons.map((reason) => (
          <div key={reason} className="mt-1 flex justify-between gap-4">
            <dt>{t(reason)}</dt>
            <dd className="tabular-nums">{formatNumber(heldBack[reason], i18n.language)}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

export function NoChannelNotice() {
  const { t } = useTranslation('refusals');
  const { data } = usePushReach();
  return data?.hasChannel === false && <Callout tone="caution">{t('reasons.noChannel')}</Callout>;
}
