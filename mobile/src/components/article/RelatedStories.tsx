import type { Article } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Titles';
import { Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useRelatedStories } from '@/hooks/article';
import { NewsCard, NewsCardSkeleton } from './NewsCard';

interface RelatedStoriesProps {
  article: Article;
}

export function RelatedStories({ article }: RelatedStoriesProps) {
  const { t } = useTranslation(['article', 'common']);
  const { stories, status, retry } = useRelatedStories(article);
  // Most articles without a topic have nothing related, so nothing is promised for them.
  const isAwaited = status !== 'ready' && article.topicId !== null;
  if (stories.length === 0 && !isAwaited) return null;

  return (
    <View testID="related-stories" className="pt-6">
      <SectionTitle title={t('related')} />
      <View className="gap-3 px-4">
        {stories.map((story) => (
          <NewsCard key={story.id} article={story} />
        ))}
        {status === 'loading' && (
          <Skeleton>
            <NewsCardSkeleton />
          </Skeleton>
        )}
        {status === 'unavailable' && (
          <View className="items-center rounded-card bg-subtle px-4 pb-1 pt-4">
            <Text variant="detail" tone="muted" className="max-w-full text-center">
              {t('relatedUnavailable')}
            </Text>
            <Button kind="plain" label={t('common:retry')} onPress={retry} />
          </View>
        )}
      </View>
    </View>
  );
}
