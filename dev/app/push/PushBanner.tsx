import type { PushContent } from '@vrelo/core';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/theme';
import logo from '../../../mobile/assets/logo.png';
import { dismiss, tap } from './notifications';
import { openSystemSettings } from './systemPermission';
import { useSystemWords } from './useSystemWords';

const LOGO_SIZE = { width: 38, height: 38 };
const SHADOW = { boxShadow: '0 8px 32px rgba(0, 0, 0, 0.22)' };

interface PushBannerProps {
  push: PushContent;
  /** How many more lie under this one. */
  othersCount?: number;
}

export function PushBanner({ push, othersCount = 0 }: PushBannerProps) {
  const words = useSystemWords();
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row rounded-card border border-line bg-card" style={SHADOW}>
      <Touchable
        testID="notification"
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={() => tap(push)}
        onLongPress={() => void openSystemSettings()}
      >
        {!hasLargeText && <Image source={logo} accessibilityLabel="" style={LOGO_SIZE} />}
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {othersCount > 0 ? `Vrelo · +${othersCount}` : 'Vrelo'}
          </Text>
          <Text variant="headline" numberOfLines={2}>
            {push.title}
          </Text>
          <Text variant="detail" numberOfLines={4}>
            {push.body}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={words.dismiss}
        className="size-touch items-center justify-center"
        onPress={() => dismiss(push)}
      >
        <Icon name="close" size={18} tone="muted" />
      </Touchable>
    </View>
  );
}
