import { Platform, View } from 'react-native';
import { Spinner } from '@/components/ui/Loading';

/** Stands in for pull to refresh's own spinner, which the web lacks. */
export function RefreshSpinner() {
  if (Platform.OS !== 'web') return null;
  return (
    <View className="mt-2 self-center rounded-full border border-line bg-card p-2.5 shadow-lg">
      <Spinner />
    </View>
  );
}
