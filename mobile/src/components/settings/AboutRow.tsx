import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { publisher, PUBLISHER_LINKS } from '@/config/publisher';
import { openOutside } from '@/hooks/navigation';
import { SettingsGroup, SettingsRow } from './SettingsRow';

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
            {t('publisher.name', { name: publisher.name })} · {version}
          </Text>
          <SettingsGroup>
            {PUBLISHER_LINKS.map(({ id, icon, url, detail }) => (
              <SettingsRow
                key={id}
                icon={icon}
                label={t(`publisher.${id}`)}
                detail={detail}
                trailing={<Icon name="open-outline" size={18} tone="muted" />}
                onPress={() => openOutside(url)}
              />
            ))}
          </SettingsGroup>
        </View>
      </Sheet>
    </>
  );
}
