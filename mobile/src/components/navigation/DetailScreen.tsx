import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { GUTTER } from '@/theme/tokens';
import { useRootNavigation } from './routes';

interface DetailScreenProps {
  children: ReactNode;
}

/** Scrolling content under a bar that holds the way back. */
export function DetailScreen({ children }: DetailScreenProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View className="flex-row px-3.5 py-2">
        {navigation.canGoBack() && (
          <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
        )}
      </View>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + GUTTER }}>
        {children}
      </ScrollView>
    </Screen>
  );
}
