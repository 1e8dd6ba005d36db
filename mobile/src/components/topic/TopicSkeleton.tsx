import { View } from 'react-native';
import { BlankRows } from '@/components/feed/ListSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';

export function TopicSkeleton() {
  return (
    <Skeleton>
      <View className="gap-4 px-4 pb-12 pt-2">
        <View className="h-7 w-4/5 rounded-full bg-line" />
        <View className="h-5 w-3/5 rounded-full bg-line" />
        <View className="h-14 rounded-control bg-line" />
      </View>
      <BlankRows asTimeline />
    </Skeleton>
  );
}
