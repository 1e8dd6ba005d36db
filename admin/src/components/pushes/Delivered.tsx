import type { PushRecord } from '@vrelo/core';
import { useTranslation } from 'react-i18next';

interface DeliveredProps {
  push: PushRecord;
}

export function Delivered({ push: { recipients, failed } }: DeliveredProps) {
  const { t } = useTranslation('pushes');
  return (
    <div className="whitespace-nowrap">
      <p className="font-semibold">
        <span className="hidden stacked:inline">{t('history.delivered')} </span>
        {t('devices', { count: recipients })}
      </p>
      {failed > 0 && <p className="mt-1 text-xs text-bad">{t('history.failed', { failed })}</p>}
    </div>
  );
}
