import { clsx } from 'clsx';
import { View } from 'react-native';

interface TimelineRailProps {
  tone: 'accent' | 'muted' | 'line';
}

/** One row's stretch of the line, with its dot. */
export function TimelineRail({ tone }: TimelineRailProps) {
  return (
    <View aria-hidden className="mr-3 w-3 items-center">
      <View className="absolute inset-y-0 w-0.5 bg-line" />
      <View className={clsx('mt-5 size-3 rounded-full', `bg-${tone}`)} />
    </View>
  );
}
