import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '@/hooks/navigation';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { hostOf } from './WebPage';

interface BrowserBarProps {
  url: string;
  /** From 0 to 1. */
  progress: number;
  onReload: () => void;
}

export function BrowserBar({ url, progress, onReload }: BrowserBarProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const percent = Math.round(progress * 100);
  return (
    <View className="flex-row items-center gap-2 border-b border-line px-3.5 py-2">
      <IconButton icon="close" label={t('close')} onPress={() => navigation.goBack()} />
      <View className="flex-1 flex-row items-center justify-center gap-1.5">
        {url.startsWith('https:') && <Icon name="lock-closed" size={14} tone="muted" />}
        {/* The end of a host says whose page this is, so a long one loses its start. */}
        <Text
          variant="headline"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={1.5}
          className="shrink"
        >
          {hostOf(url)}
        </Text>
      </View>
      <IconButton icon="refresh" label={t('refresh')} onPress={onReload} />
      {percent < 100 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="absolute inset-x-0 bottom-0"
        >
          <View
            className="h-[3px] min-w-6 rounded-r-full bg-accent"
            style={{ width: `${percent}%` }}
          />
        </View>
      )}
    </View>
  );
}
