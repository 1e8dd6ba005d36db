import type { Topic } from '@vrelo/core';
import { useEffect, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankRows } from '@/components/feed/ListSkeleton';
import { NewsList, type NewsListHandle } from '@/components/feed/NewsList';
import { Skeleton } from '@/components/ui/Loading';
import { useNewsList } from '@/hooks/lists';
import { topicList } from '@/lists/listKey';
import { closeList } from '@/lists/listQuery';
import { TopicHeader } from './TopicHeader';

interface TopicTimelineProps {
  topic: Topic;
  /** The topic may have changed with its rows: it has other counts, or was merged away. */
  onRowsChange: () => void;
  ref: Ref<NewsListHandle>;
}

export function TopicTimeline({ topic, onRowsChange, ref }: TopicTimelineProps) {
  const { t } = useTranslation('topic');
  const listKey = topicList(topic.id);
  const header = useMemo(() => <TopicHeader topic={topic} />, [topic]);
  const emptyNotice = useMemo(() => ({ icon: 'layers', title: t('empty') }) as const, [t]);

  useEffect(() => () => closeList(listKey), [listKey]);
  const count = useNewsList(listKey, false).articles.length;
  const countBefore = useRef(count);
  useEffect(() => {
    if (count !== countBefore.current) onRowsChange();
    countBefore.current = count;
  }, [count, onRowsChange]);

  return (
    <NewsList ref={ref} listKey={listKey} header={header} emptyNotice={emptyNotice} asTimeline />
  );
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
