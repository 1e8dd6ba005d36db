import type { ComponentProps } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useHasLargeText } from '@/hooks/theme';

/** For text that may hold no control. When it is large, a keyboard needs a stop to scroll it by. */
export function TextScroller(props: ComponentProps<typeof ScrollView>) {
  const isTabStop = useHasLargeText() && Platform.OS === 'web';
  return <ScrollView tabIndex={isTabStop ? 0 : undefined} {...props} />;
}
