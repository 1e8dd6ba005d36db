import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '@/components/navigation/ScreenFallback';
import { RefreshButton } from '@/components/feed/RefreshButton';
import type { NewsListHandle } from '@/components/feed/NewsList';
import { BackBar } from '@/components/navigation/BackBar';
import type { RootRoutes } from '@/hooks/navigation';
import { TopicSkeleton, TopicTimeline } from '@/components/topic/TopicTimeline';
import { Screen } from '@/components/ui/Screen';
import { useFollowUpdate } from '@/hooks/saved';
import { useNewsText } from '@/hooks/theme';
import { useHeldTopic, useTopic } from '@/hooks/topic';
import { retryNews } from '@/lists/news';

type TopicScreenProps = NativeStackScreenProps<RootRoutes, 'Topic'>;

export function TopicScreen({ route, navigation }: TopicScreenProps) {
  const { t } = useTranslation('topic');
  const read = useTopic(route.params.id);
  const held = useHeldTopic(route.params.id);
  const { status, topic } = held ? ({ status: 'ready', topic: held } as const) : read;
  const listRef = useRef<NewsListHandle>(null);
  useFollowUpdate(route.params.id, read.topic);

  const title = useNewsText(topic?.title);
  useEffect(() => navigation.setOptions({ title }), [title, navigation]);

  function retry() {
    // A first launch without a connection has no sources either.
    retryNews();
    read.retry();
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <BackBar title={t('title')}>
        {topic && <RefreshButton onPress={() => listRef.current?.refresh()} />}
      </BackBar>
      {status === 'ready' ? (
        <TopicTimeline key={topic.id} ref={listRef} topic={topic} />
      ) : (
        <ScreenFallback
          subject="topic"
          status={status}
          skeleton={<TopicSkeleton />}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
