import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColours } from '@/hooks/useColours';

export function Spinner() {
  const { t } = useTranslation('common');
  return <ActivityIndicator aria-label={t('loading')} color={useColours().accent} />;
}
