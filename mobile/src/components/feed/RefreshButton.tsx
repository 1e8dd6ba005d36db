import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/Button';

interface RefreshButtonProps {
  onPress: () => void;
}

/** Drawn only on the web, where a list cannot be pulled. */
export function RefreshButton({ onPress }: RefreshButtonProps) {
  const { t } = useTranslation('common');
  if (Platform.OS !== 'web') return null;
  return <IconButton icon="refresh" label={t('refresh')} onPress={onPress} />;
}
