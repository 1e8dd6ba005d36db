import type { Article, Topic } from '@vrelo/core';
import xor from 'es-toolkit/compat/xor';
import { useEffect, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayDivider } from '@/components/feed/Dividers';
import { dayOf } from '@/components/feed/listRows';
import { BlankRows } from '@/components/feed/ListSkeleton';
import { NewsList, type NewsListHandle } from '@/components/feed/NewsList';
import { Skeleton } from '@/components/ui/Loading';
import { GroupLabel } from '@/components/ui/Titles';
import { useNewsList } from '@/hooks/lists';
import { useToday } from '@/hooks/time';
import { useTopicVisit } from '@/hooks/topic';
import { topicList } from '@/lists/listKey';
import { closeList } from '@/lists/listQuery';
import { TimelineContext, type Timeline } from './TimelineEvent';
import { TopicHeader } from './TopicHeader';

interface TopicTimelineProps {
  topic: Topic;
  ref: Ref<NewsListHandle>;
}

export function TopicTimeline({ topic, ref }: TopicTimelineProps) {
  const { t } = useTranslation('topic');
  const listKey = topicList(topic.id);
  const timeline = useTimeline(topic, useNewsList(listKey, false).articles);
  const header = useMemo(() => <TopicHeader topic={topic} />, [topic]);
  const emptyNotice = useMemo(() => ({ icon: 'layers', title: t('empty') }) as const, [t]);
  useEffect(() => () => closeList(listKey), [listKey]);

  return (
    <TimelineContext value={timeline}>
      <NewsList ref={ref} listKey={listKey} header={header} emptyNotice={emptyNotice} />
    </TimelineContext>
  );
}

function useTimeline(topic: Topic, cards: readonly Article[]): Timeline {
  const today = useToday();
  const newIds = useTopicVisit(topic, cards);
  const [unfoldedIds, setUnfoldedIds] = useState(() =>
    topic.eventCount === 1 ? topic.events.map(({ id }) => id) : [],
  );
  return useMemo(
    () => ({
      headings: headingsOf(cards, newIds, today),
      newIds,
      unfoldedIds,
      toggle: (eventId) => setUnfoldedIds((ids) => xor(ids, [eventId])),
    }),
    [cards, newIds, today, unfoldedIds],
  );
}

/** One group reaches down to the last new event. The rest are grouped by day. */
function headingsOf(cards: readonly Article[], newIds: ReadonlySet<string>, today: number) {
  const newCount = cards.map(({ eventId }) => newIds.has(eventId)).lastIndexOf(true) + 1;
  const headings = new Map<string, ReactNode>();
  if (cards[0] && newCount > 0) headings.set(cards[0].eventId, <NewSinceVisit />);
  let day = Infinity;
  for (const { eventId, publishedAt } of cards.slice(newCount)) {
    if (publishedAt >= day) continue;
    day = dayOf(publishedAt);
    headings.set(eventId, <DayDivider day={day} today={today} />);
  }
  return headings;
}

function NewSinceVisit() {
  const { t } = useTranslation('topic');
  return <GroupLabel label={t('sinceVisit')} tone="accent" className="mx-4 py-2" />;
}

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
