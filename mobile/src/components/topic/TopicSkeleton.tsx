import { View } from 'react-native';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { Pulse } from '@/components/feed/Pulse';

export function TopicSkeleton() {
  return (
    <>
      <Pulse className="gap-4 px-4 pb-12 pt-2">
        <View className="h-7 w-4/5 rounded-full bg-line" />
        <View className="h-5 w-3/5 rounded-full bg-line" />
        <View className="h-14 rounded-control bg-line" />
      </Pulse>
      <ListSkeleton asTimeline />
    </>
  );
}
