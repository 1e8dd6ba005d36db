import { useTranslation } from 'react-i18next';
import { OfflineStrip } from '@/components/feed/OfflineStrip';
import { useSyncStatus } from '@/hooks/saved';
import { saved } from '@/saved/saved';

/** Saved works offline, so this shows only when a signed-in reader's sync has failed. */
export function UnsyncedStrip() {
  const { t } = useTranslation('saved');
  if (!useSyncStatus().hasFailed) return null;
  return <OfflineStrip message={t('unsynced')} onRetry={() => void saved.sync()} />;
}
