import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoryCardSkeleton } from '@/components/article/StoryCardSkeleton';
import { TimelineEventSkeleton } from '@/components/topic/TimelineEventSkeleton';

const CARDS_TO_FILL_A_SCREEN = 4;

export interface ListSkeletonProps {
  withLead?: boolean;
  asTimeline?: boolean;
}

export function ListSkeleton({ withLead, asTimeline }: ListSkeletonProps) {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3 px-4 pb-3">
      {Array.from({ length: CARDS_TO_FILL_A_SCREEN }, (_, place) =>
        asTimeline ? (
          <TimelineEventSkeleton key={place} />
        ) : (
          <StoryCardSkeleton key={place} variant={withLead && place === 0 ? 'lead' : 'row'} />
        ),
      )}
    </View>
  );
}
