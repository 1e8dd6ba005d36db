import { useTranslation } from 'react-i18next';
import { useReaderLanguage } from '@/hooks/device';
import { setPreferences } from '@/store/preferences';
import { Segments } from './Segments';
import { SettingsRow } from './SettingsRow';

/** Each in its own words, so that a reader finds theirs from inside the other. */
const LANGUAGES = [
  { value: 'bs', label: 'Bosanski' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageRow() {
  const { t } = useTranslation('settings');
  return (
    <SettingsRow icon="language" tone="sport" label={t('language')}>
      <Segments
        label={t('language')}
        options={LANGUAGES}
        chosen={useReaderLanguage()}
        onChoose={(language) => setPreferences({ language })}
      />
    </SettingsRow>
  );
}
