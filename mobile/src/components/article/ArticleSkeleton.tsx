import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';

export function ArticleSkeleton() {
  return (
    <Skeleton className="gap-4 px-4">
      <View className="aspect-video w-full rounded-card bg-line" />
      <View className="h-3 w-16 rounded-full bg-line" />
      <View className="h-6 rounded-full bg-line" />
      <View className="h-6 w-2/3 rounded-full bg-line" />
      <View className="flex-row items-center gap-3">
        <View className="size-10 rounded-picture bg-line" />
        <View className="h-4 w-1/3 rounded-full bg-line" />
      </View>
      <View className="h-4 rounded-full bg-line" />
      <View className="h-4 w-4/5 rounded-full bg-line" />
      <View className="h-14 rounded-control bg-line" />
    </Skeleton>
  );
}
