import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Loading';

interface RefreshButtonProps {
  onPress: () => void;
}

/** Drawn only on the web, where a list cannot be pulled. */
export function RefreshButton({ onPress }: RefreshButtonProps) {
  const { t } = useTranslation('common');
  if (Platform.OS !== 'web') return null;
  return <IconButton icon="refresh" label={t('refresh')} onPress={onPress} />;
}

/** Stands in for pull to refresh's own spinner, which the web lacks. */
export function RefreshSpinner() {
  if (Platform.OS !== 'web') return null;
  return (
    <View className="mt-2 self-center rounded-full border border-line bg-card p-2.5 shadow-lg">
      <Spinner />
    </View>
  );
}
