import { View } from 'react-native';
import { Pulse } from '@/components/feed/Pulse';
import { TimelineRail } from './TimelineRail';

export function TimelineEventSkeleton() {
  return (
    <View aria-hidden className="flex-row">
      <TimelineRail tone="line" />
      <View className="flex-1 rounded-card border border-line/70 bg-card p-4">
        <Pulse className="gap-2.5">
          <View className="h-3.5 w-2/5 rounded-full bg-line" />
          <View className="h-4 w-11/12 rounded-full bg-line" />
          <View className="h-4 w-3/5 rounded-full bg-line" />
        </Pulse>
      </View>
    </View>
  );
}
