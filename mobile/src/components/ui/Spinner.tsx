import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColours } from '@/hooks/theme';
import type { ColourRole } from '@/theme/tokens';

interface SpinnerProps {
  tone?: ColourRole;
}

export function Spinner({ tone = 'accent' }: SpinnerProps) {
  const { t } = useTranslation('common');
  return <ActivityIndicator aria-label={t('loading')} color={useColours()[tone]} />;
}
