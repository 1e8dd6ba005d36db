import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/navigation/BackBar';
import { SourcesFallback } from '@/components/settings/SourcesFallback';
import { SourceSwitches } from '@/components/settings/SourceSwitches';
import { Notice } from '@/components/ui/Notice';
import { ScreenTitle } from '@/components/ui/Titles';
import { useSourceChoices } from '@/hooks/sources';

export function SourceListScreen() {
  const { t } = useTranslation('settings');
  const choices = useSourceChoices();
  return (
    <DetailScreen>
      <ScreenTitle title={t('sources.label')} />
      {!choices && <SourcesFallback />}
      {choices?.length === 0 && (
        <Notice icon="newspaper" title={t('sources.none')} detail={t('sources.comeBack')} />
      )}
      {choices && choices.length > 0 && <SourceSwitches choices={choices} />}
    </DetailScreen>
  );
}
