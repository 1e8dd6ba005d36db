import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RetryNotice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Loading';
import { retryNews, useIsOffline } from '@/lists/news';
import { SettingsGroup } from './SettingsRow';

const NAME_WIDTHS = ['w-2/5', 'w-1/4', 'w-1/2', 'w-1/3', 'w-3/5'];

/** Shown until the device has a list of sources: its skeleton, or why it has not come. */
export function SourcesFallback() {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();

  if (isOffline) {
    return <RetryNotice title={t('sources.unavailable')} onRetry={retryNews} />;
  }
  return (
    <Skeleton className="px-4">
      <SettingsGroup>
        {NAME_WIDTHS.map((width) => (
          <View key={width} className="h-14 flex-row items-center gap-3 px-4">
            <View className="size-8 rounded-lg bg-line" />
            <View className={`h-3.5 rounded-full bg-line ${width}`} />
          </View>
        ))}
      </SettingsGroup>
    </Skeleton>
  );
}
