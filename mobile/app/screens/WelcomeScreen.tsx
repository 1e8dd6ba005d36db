import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text, TextScroller } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { askForPushes, postponePushes } from '@/push/pushState';
import logo from '../../assets/logo.png';

/** Says what the pushes are for, before the system asks for permission. */
export function WelcomeScreen() {
  const { t } = useTranslation(['push', 'common']);
  const hasLargeText = useHasLargeText();
  const [isAsking, setIsAsking] = useState(false);
  const logoSize = hasLargeText ? 64 : 104;

  function accept() {
    setIsAsking(true);
    void askForPushes();
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <TextScroller contentContainerClassName="grow items-center justify-center gap-4 px-6 py-6">
        <Image
          source={logo}
          accessibilityLabel={t('common:appName')}
          style={{ width: logoSize, height: logoSize }}
        />
        <Text
          role="heading"
          variant={hasLargeText ? 'section' : 'display'}
          className="w-full max-w-[320px] text-center"
        >
          {t('welcome.title')}
        </Text>
        <Text tone="muted" className="w-full max-w-[360px] text-center">
          {t('welcome.detail')}
        </Text>
      </TextScroller>
      <View className="w-full max-w-[440px] gap-2 self-center px-6 pb-6 pt-3">
        <Button
          label={t('welcome.accept')}
          leadingIcon={hasLargeText ? undefined : 'notifications'}
          isBusy={isAsking}
          onPress={accept}
        />
        <Button kind="plain" label={t('welcome.postpone')} onPress={postponePushes} />
      </View>
    </Screen>
  );
}
