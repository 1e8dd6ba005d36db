import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/theme';

interface OfflineStripProps {
  message?: string;
  onRetry: () => void;
  onHeight?: (height: number) => void;
}

export function OfflineStrip({ message, onRetry, onHeight }: OfflineStripProps) {
  const { t } = useTranslation('feed');
  const hasLargeText = useHasLargeText();
  return (
    <View
      className="bg-page px-4 pb-2 pt-1"
      onLayout={(event) => onHeight?.(event.nativeEvent.layout.height)}
    >
      <View className="flex-row items-center gap-2 rounded-picture bg-caution-tint pl-3">
        {!hasLargeText && <Icon name="cloud-offline" tone="caution" />}
        <Text
          role="alert"
          aria-live="polite"
          variant={hasLargeText ? 'caption' : 'detail'}
          weight="semibold"
          tone="caution"
          className="flex-1 py-2"
        >
          {message ?? t('offline')}
        </Text>
        <Touchable
          aria-label={t('reconnect')}
          className="min-h-touch min-w-touch items-center justify-center px-3"
          onPress={onRetry}
        >
          {hasLargeText ? (
            <Icon name="refresh" size={28} tone="caution" />
          ) : (
            <Text variant="detail" weight="bold" tone="caution" className="underline">
              {t('reconnect')}
            </Text>
          )}
        </Touchable>
      </View>
    </View>
  );
}
