import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { TimelineRail } from './TimelineRail';

export function TimelineEventSkeleton() {
  return (
    <View className="flex-row">
      <TimelineRail tone="line" />
      <Card className="mb-3 flex-1 gap-2.5 p-4">
        <View className="h-3.5 w-2/5 rounded-full bg-line" />
        <View className="h-4 w-11/12 rounded-full bg-line" />
        <View className="h-4 w-3/5 rounded-full bg-line" />
      </Card>
    </View>
  );
}
