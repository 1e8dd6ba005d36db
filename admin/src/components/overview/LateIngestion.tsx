import { MINUTE } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Callout } from '../ui/Callout';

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
