import type { PushContent } from '@vrelo/core';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { PushBanner } from '@/components/push/PushBanner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
// The app has not started, and its banner needs its strings.
import '@/i18n/i18n';
import { FONT_FILES } from '@/theme/fontFiles';
import { dismiss, tap, unlock } from './notifications';
import { useSystemWords } from './useSystemWords';

interface LockScreenProps {
  pushes: PushContent[];
}

/** The app has not started yet, so a tap here is a true cold start. */
export function LockScreen({ pushes }: LockScreenProps) {
  const words = useSystemWords();
  const [hasFonts] = useFonts(FONT_FILES);
  useEffect(() => SplashScreen.hide(), []);
  if (!hasFonts) return null;

  return (
    <Screen edges={['top', 'bottom']}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6">
        <View className="items-center gap-2 py-10">
          <Icon name="lock-closed" size={28} tone="muted" />
          <Text role="heading" variant="section" className="text-center">
            {words.whileClosed}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {words.standIn}
          </Text>
        </View>
        {pushes.map((push) => (
          <PushBanner
            key={push.articleId}
            push={push}
            onOpen={() => tap(push)}
            onDismiss={() => dismiss(push)}
          />
        ))}
        <Button kind="plain" label={words.openApp} onPress={unlock} />
      </ScrollView>
    </Screen>
  );
}
