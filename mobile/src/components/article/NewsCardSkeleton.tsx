import { clsx } from 'clsx';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { NewsCardProps } from './NewsCard';
import { PICTURE_SHAPES } from './ArticlePicture';

type NewsCardSkeletonProps = Pick<NewsCardProps, 'variant'>;

export function NewsCardSkeleton({ variant = 'row' }: NewsCardSkeletonProps) {
  return (
    <Card testID="story-skeleton">
      {variant === 'lead' && <View className={clsx('bg-line', PICTURE_SHAPES.cover)} />}
      <View className="gap-3 p-4">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-2.5">
            <View className="h-3 w-16 rounded-full bg-line" />
            <View className="h-4 w-11/12 rounded-full bg-line" />
            <View className="h-4 w-2/3 rounded-full bg-line" />
          </View>
          {variant === 'row' && (
            <View className={clsx('rounded-picture bg-line', PICTURE_SHAPES.thumbnail)} />
          )}
        </View>
        <View className="h-4 w-2/5 rounded-full bg-line" />
      </View>
    </Card>
  );
}
