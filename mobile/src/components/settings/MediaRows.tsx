import { useTranslation } from 'react-i18next';
import { AUTOPLAY_MODES, setPreferences, usePreferences } from '@/store/preferences';
import { Segments } from './Segments';
import { SettingsRow } from './SettingsRow';
import { SwitchRow } from './SwitchRow';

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
