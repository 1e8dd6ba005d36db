import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function ArchivedNotice() {
  const { t } = useTranslation('topic');
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-subtle px-4 py-3">
      <Icon name="archive-outline" tone="muted" />
      <Text variant="detail" tone="muted" className="flex-1">
        {t('archived')}
      </Text>
    </View>
  );
}
