import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SourceCountBadgeProps {
  count: number;
}

export function SourceCountBadge({ count }: SourceCountBadgeProps) {
  const { t } = useTranslation('news');
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-accent-tint px-2 py-1">
      <Icon name="layers" size={12} tone="accent" />
      <Text variant="caption" weight="bold" tone="accent">
        {t('sources', { count })}
      </Text>
    </View>
  );
}
