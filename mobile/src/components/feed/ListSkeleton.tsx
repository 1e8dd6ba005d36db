import { clsx } from 'clsx';
import { View } from 'react-native';
import { NewsCardSkeleton } from '@/components/article/NewsCard';
import { TimelineEventSkeleton } from '@/components/topic/TimelineEvent';
import { Skeleton } from '@/components/ui/Loading';

const CARDS_TO_FILL_A_SCREEN = 6;

export interface ListSkeletonProps {
  asTimeline?: boolean;
}

export function ListSkeleton(props: ListSkeletonProps) {
  return (
    <Skeleton>
      <BlankRows {...props} />
    </Skeleton>
  );
}

/** The skeleton's shapes, standing still. */
export function BlankRows({ asTimeline }: ListSkeletonProps) {
  return (
    <View className={clsx(!asTimeline && 'gap-1.5 px-4 pb-1.5')}>
      {Array.from({ length: CARDS_TO_FILL_A_SCREEN }, (_, place) =>
        asTimeline ? <TimelineEventSkeleton key={place} /> : <NewsCardSkeleton key={place} />,
      )}
    </View>
  );
}
