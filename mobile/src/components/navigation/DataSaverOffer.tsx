import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { useNetwork } from '@/store/network';
import { setPreferences, usePreferences } from '@/store/preferences';

/** Asks once, on the first metered connection. It sits on the tab bar, so it covers nothing. */
export function DataSaverOffer() {
  const { t } = useTranslation('settings');
  const isMetered = useNetwork((network) => network.isMetered);
  const isOn = usePreferences((preferences) => preferences.dataSaver);
  const wasOffered = usePreferences((preferences) => preferences.wasDataSaverOffered);
  const hasLargeText = useHasLargeText();
  const [isShown, setIsShown] = useState(false);
  if (isShown ? isOn : isMetered && !wasOffered && !isOn) setIsShown(!isShown);

  useEffect(() => {
    if (isMetered && !wasOffered) setPreferences({ wasDataSaverOffered: true });
  }, [isMetered, wasOffered]);

  if (!isShown) return null;
  return (
    <View role="status" className="border-t border-line bg-card">
      <View className="w-full max-w-column self-center px-4 pt-3">
        <View className="flex-row items-center gap-3">
          {!hasLargeText && <IconDisc icon="leaf" size="medium" tone="economy" />}
          <View className="flex-1">
            <Text variant={hasLargeText ? 'detail' : 'headline'} weight="bold">
              {t('dataSaver.offer.title')}
            </Text>
            {!hasLargeText && (
              <Text variant="detail" tone="muted">
                {t('dataSaver.detail')}
              </Text>
            )}
          </View>
        </View>
        <View className="-mr-3 flex-row flex-wrap justify-end">
          <Button
            kind="plain"
            label={t('dataSaver.offer.decline')}
            onPress={() => setIsShown(false)}
          />
          <Button
            kind="plain"
            label={t('dataSaver.offer.accept')}
            onPress={() => setPreferences({ dataSaver: true })}
          />
        </View>
      </View>
    </View>
  );
}
