import type { FeedTrial } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Callout } from '../ui/Callout';
import { FeedFaultText } from './FeedFaultText';
import { TrialItemLine } from './TrialItemLine';

interface TrialFindingsProps {
  trial: FeedTrial;
}

export function TrialFindings({ trial }: TrialFindingsProps) {
  const { t } = useTranslation(['sources', 'common']);
  if (trial.outcome === 'failed') {
    return (
      <Callout tone="bad">
        <FeedFaultText fault={trial.fault} detail={trial.detail} />
      </Callout>
    );
  }

  const { items, itemCount, skippedCount } = trial;
  const skipped = skippedCount > 0 && `${t('health.skipped', { count: skippedCount })}.`;
  if (itemCount === 0)
    return (
      <Callout tone="caution">
        {t('health.idleHint')} {skipped}
      </Callout>
    );
  return (
    <>
      <Callout tone="good">
        {t('trial.works', { articles: t('common:articleCount', { count: itemCount }) })}{' '}
        {itemCount > items.length && t('trial.newestOnly', { shown: items.length })} {skipped}{' '}
        {t('trial.nothingStored')}
      </Callout>
      <ul className="mt-4 divide-y rounded-lg border">
        {items.map((item) => (
          <TrialItemLine key={item.id} item={item} />
        ))}
      </ul>
    </>
  );
}
