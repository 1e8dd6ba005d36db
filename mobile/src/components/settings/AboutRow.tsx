import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { SettingsRow } from './SettingsRow';

export function AboutRow() {
  const { t } = useTranslation(['settings', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const version = t('about.version', { version: Constants.expoConfig?.version ?? '–' });
  return (
    <>
      <SettingsRow
        icon="information-circle"
        label={t('about.label')}
        value={version}
        leadsOn
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('common:appName')} onClose={() => setIsOpen(false)}>
        <View className="gap-3 px-4 pb-2">
          <Text>{t('about.purpose')}</Text>
          <Text tone="muted">{t('about.credit')}</Text>
          <Text variant="caption" tone="muted">
            {version}
          </Text>
        </View>
      </Sheet>
    </>
  );
}
