import type { UseQueryResult } from '@tanstack/react-query';
import { HELD_BACK_REASONS, type HeldBack, type PushPreview } from '@vrelo/core';
import { Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { usePushReach } from '../../hooks/pushes';
import { formatNumber } from '../../i18n/i18n';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Checkbox } from '../ui/Toggles';

/** The count once the editor has chosen whether unconfirmed devices get the push again. */
export function countedWith(preview: PushPreview, includesUnconfirmed: boolean): PushPreview {
  if (!includesUnconfirmed) return preview;
  const { recipients, heldBack } = preview;
  return {
    ...preview,
    recipients: recipients + heldBack.unconfirmed,
    heldBack: { ...heldBack, unconfirmed: 0 },
  };
}

interface AudienceProps {
  audience: UseQueryResult<PushPreview>;
  includesUnconfirmed: boolean;
  onInclude: (includesUnconfirmed: boolean) => void;
}

export function Audience({ audience, includesUnconfirmed, onInclude }: AudienceProps) {
  const { t } = useTranslation(['pushes', 'common']);
  const { isError, refetch } = audience;
  const data = audience.data && countedWith(audience.data, includesUnconfirmed);
  const unconfirmed = audience.data?.heldBack.unconfirmed ?? 0;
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
      {data?.recipients === 0 && <p>{t('audience.nobody')}</p>}
      {data && <HeldBackList heldBack={data.heldBack} />}
      {unconfirmed > 0 && (
        <Checkbox
          label={t('audience.includeUnconfirmed', { count: unconfirmed })}
          checked={includesUnconfirmed}
          onChange={() => onInclude(!includesUnconfirmed)}
        />
      )}
    </div>
  );
}

interface HeldBackListProps {
  heldBack: HeldBack;
}

export function HeldBackList({ heldBack }: HeldBackListProps) {
  const { t, i18n } = useTranslation('pushes', { keyPrefix: 'heldBack' });
  const reasons = HELD_BACK_REASONS.filter((reason) => heldBack[reason] > 0);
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
