import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshButton } from '@/components/feed/RefreshButton';
import { useRootNavigation } from '@/hooks/navigation';
import { IconButton } from '@/components/ui/Button';
import { ScreenTitle } from '@/components/ui/Titles';

interface CategoriesTitleProps {
  onRefresh: () => void;
}

export const CategoriesTitle = memo(function CategoriesTitle({ onRefresh }: CategoriesTitleProps) {
  const { t } = useTranslation('categories');
  const navigation = useRootNavigation();
  return (
    <ScreenTitle title={t('title')}>
      <View className="flex-row gap-1">
        <RefreshButton onPress={onRefresh} />
        <IconButton
          icon="swap-vertical"
          label={t('reorder')}
          onPress={() => navigation.navigate('CategoryOrder')}
        />
      </View>
    </ScreenTitle>
  );
});
