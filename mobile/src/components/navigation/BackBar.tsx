import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { useRootNavigation } from '@/hooks/navigation';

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
