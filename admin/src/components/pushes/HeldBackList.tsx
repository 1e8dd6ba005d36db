import { heldBackSchema, type HeldBack } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatNumber';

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
