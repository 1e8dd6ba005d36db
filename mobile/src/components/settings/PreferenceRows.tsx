import { useTranslation } from 'react-i18next';
import { useReaderLanguage } from '@/hooks/device';
import { useLanguageChoice } from '@/hooks/digest';
import { useRootNavigation } from '@/hooks/navigation';
import { useSourceChoices } from '@/hooks/sources';
import { AUTOPLAY_MODES, setPreferences, usePreferences } from '@/store/preferences';
import { Segments } from './Segments';
import { SettingsRow, SwitchRow } from './SettingsRow';

export function MediaRows() {
  const { t } = useTranslation('settings');
  const autoplay = usePreferences((preferences) => preferences.autoplay);
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);
  return (
    <>
      <SettingsRow icon="play" tone="entertainment" label={t('autoplay.label')}>
        <Segments
          label={t('autoplay.label')}
          options={AUTOPLAY_MODES.map((value) => ({ value, label: t(`autoplay.${value}`) }))}
          chosen={autoplay}
          onChoose={(mode) => setPreferences({ autoplay: mode })}
        />
      </SettingsRow>
      <SwitchRow
        icon="leaf"
        tone="economy"
        label={t('dataSaver.label')}
        detail={t('dataSaver.detail')}
        isOn={dataSaver}
        onChange={(isOn) => setPreferences({ dataSaver: isOn })}
      />
    </>
  );
}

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

export function AlphabetRow() {
  const { t } = useTranslation('settings');
  return (
    <SwitchRow
      icon="text"
      tone="bih"
      label={t('latin.label')}
      detail={t('latin.detail')}
      isOn={usePreferences((preferences) => preferences.isLatinOnly)}
      onChange={(isOn) => setPreferences({ isLatinOnly: isOn })}
    />
  );
}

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
        onChoose={useLanguageChoice()}
      />
    </SettingsRow>
  );
}
