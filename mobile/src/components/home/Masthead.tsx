import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenTitle } from '@/components/ui/Titles';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { useToday } from '@/hooks/time';
import { formatDay } from '@/i18n/dates';
import logo from '../../../assets/logo.png';

const LOGO_SIZE = { width: 32, height: 32 };

interface MastheadProps {
  children?: ReactNode;
}

export function Masthead({ children }: MastheadProps) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  // The masthead never scrolls away, so it must not take a second row from the news.
  const hasRoomForDate = !useHasLargeText();
  return (
    <ScreenTitle
      title={t('appName')}
      leading={<Image source={logo} accessibilityLabel="" style={LOGO_SIZE} />}
    >
      <View className="flex-1 flex-row items-center justify-end gap-2 pl-2">
        {hasRoomForDate && (
          <Text variant="caption" tone="muted" className="shrink text-right">
            {formatDay(today, i18n.language)}
          </Text>
        )}
        {children}
      </View>
    </ScreenTitle>
  );
}
