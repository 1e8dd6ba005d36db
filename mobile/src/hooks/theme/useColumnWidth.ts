import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/theme/tokens';

/** The width of a `Screen`'s column, known before the first layout. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH);
}
