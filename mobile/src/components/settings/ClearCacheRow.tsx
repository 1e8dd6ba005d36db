import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clearNews } from '@/lists/news';
import { clearDownloads } from '@/platform/caches';
import { showToast } from '@/store/toast';
import { SettingsRow } from './SettingsRow';

export function ClearCacheRow() {
  const { t } = useTranslation('settings');
  const [isClearing, setIsClearing] = useState(false);

  async function clear() {
    setIsClearing(true);
    const [isCleared] = await Promise.all([clearNews(), clearDownloads()]).catch(() => [false]);
    if (isCleared) showToast({ message: t('cache.cleared') });
    else showToast({ message: t('cache.notCleared'), tone: 'failure' });
    setIsClearing(false);
  }

  return (
    <SettingsRow
      icon="trash-bin"
      tone="other"
      label={t('cache.label')}
      detail={t('cache.detail')}
      disabled={isClearing}
      onPress={() => void clear()}
    />
  );
}
