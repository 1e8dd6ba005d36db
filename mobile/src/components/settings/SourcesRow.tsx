import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/navigation';
import { useSourceChoices } from '@/hooks/sources';
import { SettingsRow } from './SettingsRow';

export function SourcesRow() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const choices = useSourceChoices() ?? [];
  const count = choices.filter(({ isHidden }) => isHidden).length;
  const summary = count > 0 ? t('sources.hidden', { count }) : t('sources.allShown');
  return (
    <SettingsRow
      icon="newspaper"
      tone="world"
      label={t('sources.label')}
      value={choices.length > 0 ? summary : undefined}
      leadsOn
      onPress={() => navigation.navigate('SourceList')}
    />
  );
}
