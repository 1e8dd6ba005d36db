import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRootNavigation } from '@/hooks/navigation';
import { useHasLargeText } from '@/hooks/theme';
import { GUTTER } from '@/theme/tokens';

interface BackBarProps {
  title?: string;
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function BackBar({ title, children }: BackBarProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const variant = useHasLargeText() ? 'headline' : 'lead';
  return (
    <View className="flex-row items-center gap-1 px-3.5 py-2">
      {navigation.canGoBack() && (
        <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View className="flex-1 px-1.5">
        {title !== undefined && (
          <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Scrolling content under a bar that holds the way back. */
export function DetailScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <BackBar />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + GUTTER }}>
        {children}
      </ScrollView>
    </Screen>
  );
}
