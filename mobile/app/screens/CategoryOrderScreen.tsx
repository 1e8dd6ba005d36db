import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { AddChip } from '@/components/chips/AddChip';
import { ChipOrderList } from '@/components/chips/ChipOrderList';
import { useRootNavigation } from '@/hooks/navigation';
import { useHasLargeText } from '@/hooks/theme';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/Titles';

export function CategoryOrderScreen() {
  const { t } = useTranslation(['categories', 'common']);
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  return (
    // An iOS sheet already starts below the status bar.
    <Screen edges={Platform.OS === 'ios' ? ['bottom'] : ['top', 'bottom']}>
      <ScreenTitle title={t(hasLargeText ? 'own.edit' : 'edit')}>
        <IconButton icon="close" label={t('common:close')} onPress={() => navigation.goBack()} />
      </ScreenTitle>
      <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
        <AddChip />
        <ChipOrderList />
      </ScrollView>
    </Screen>
  );
}
