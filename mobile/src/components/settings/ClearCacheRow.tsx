import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clearNews } from '@/lists/news';
import { showToast } from '@/store/toast';
import { SettingsRow } from './SettingsRow';

export function ClearCacheRow() {
  const { t } = useTranslation('settings');
  const [isClearing, setIsClearing] = useState(false);

  async function clear() {
    setIsClearing(true);
    await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
    if (await clearNews()) showToast({ message: t('cache.cleared') });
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
