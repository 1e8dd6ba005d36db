import type { PushContent } from '@vrelo/core';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { goToSystemSettings } from '@/hooks/push';
import { useHasLargeText } from '@/hooks/theme';
import { useReceivedPushes } from '@/push/watchPushes';
import logo from '../../../assets/logo.png';

const LOGO_SIZE = { width: 38, height: 38 };

/** Mounted once, over every screen. A phone's system shows nothing while the app is open. */
export function PushBannerHost() {
  const [newest, ...others] = useReceivedPushes();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (newest)
      AccessibilityInfo.announceForAccessibility(`${newest.push.title}. ${newest.push.body}`);
  }, [newest]);

  if (!newest) return null;
  return (
    <View
      role="alert"
      className="absolute w-full max-w-column self-center px-4 pt-2"
      style={{ top }}
    >
      <PushBanner {...newest} othersCount={others.length} />
    </View>
  );
}

interface PushBannerProps {
  push: PushContent;
  /** How many more lie under this one. */
  othersCount?: number;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PushBanner({ push, othersCount = 0, onOpen, onDismiss }: PushBannerProps) {
  const { t } = useTranslation('push');
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row rounded-card border border-line bg-card shadow-lg">
      <Touchable
        testID="notification"
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={onOpen}
        onLongPress={goToSystemSettings}
      >
        {!hasLargeText && <Image source={logo} accessibilityLabel="" style={LOGO_SIZE} />}
        <View className="flex-1">
          <Text variant="headline" numberOfLines={2}>
            {push.title}
          </Text>
          <Text variant="detail" numberOfLines={4}>
            {push.body}
          </Text>
          {othersCount > 0 && (
            <Text variant="caption" tone="muted">
              {t('banner.others', { total: othersCount })}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton kind="plain" icon="close" label={t('banner.dismiss')} onPress={onDismiss} />
    </View>
  );
}
