import type { Article } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/Titles';
import { Skeleton } from '@/components/ui/Loading';
import { InlineRetry } from '@/components/ui/Notice';
import { useRelatedStories } from '@/hooks/article';
import { NewsCard, NewsCardSkeleton } from './NewsCard';

interface RelatedStoriesProps {
  article: Article;
}

export function RelatedStories({ article }: RelatedStoriesProps) {
  const { t } = useTranslation('article');
  const { stories, status, retry } = useRelatedStories(article);
  // Most articles without a topic have nothing related, so nothing is promised for them.
  const isAwaited = status !== 'ready' && article.topicId !== null;
  if (stories.length === 0 && !isAwaited) return null;

  return (
    <View testID="related-stories" className="pt-6">
      <SectionTitle title={t('related')} />
      <View className="gap-2 px-4">
        {stories.map((story) => (
          <NewsCard key={story.id} article={story} />
        ))}
        {status === 'loading' && (
          <Skeleton>
            <NewsCardSkeleton />
          </Skeleton>
        )}
        {status === 'unavailable' && (
          <InlineRetry message={t('relatedUnavailable')} onRetry={retry} />
        )}
      </View>
    </View>
  );
}
