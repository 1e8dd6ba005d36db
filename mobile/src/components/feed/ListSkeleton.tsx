import { clsx } from 'clsx';
import { View } from 'react-native';
import { NewsCardSkeleton } from '@/components/article/NewsCard';
import { TimelineEventSkeleton } from '@/components/topic/TimelineEvent';
import { Skeleton } from '@/components/ui/Loading';

const CARDS_TO_FILL_A_SCREEN = 4;

export interface ListSkeletonProps {
  withLead?: boolean;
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
export function BlankRows({ withLead, asTimeline }: ListSkeletonProps) {
  return (
    <View className={clsx('px-4', !asTimeline && 'gap-3 pb-3')}>
      {Array.from({ length: CARDS_TO_FILL_A_SCREEN }, (_, place) =>
        asTimeline ? (
          <TimelineEventSkeleton key={place} />
        ) : (
          <NewsCardSkeleton key={place} variant={withLead && place === 0 ? 'lead' : 'row'} />
        ),
      )}
    </View>
  );
}
