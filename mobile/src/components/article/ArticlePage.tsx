import type { Article, Source } from '@vrelo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SourceBadge } from '@/components/source/SourceBadge';
import { TopicLink } from '@/components/topic/TopicTile';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useOpenOriginal } from '@/hooks/article';
import { usePictureUrl } from '@/hooks/media';
import { useColumnWidth } from '@/hooks/theme';
import { isLoadable } from '@/platform/isLoadable';
import { GUTTER } from '@/theme/tokens';
import { ArticlePicture } from './ArticlePicture';
import { ArticleVideo } from './ArticleVideo';
import { CategoryLink } from './CategoryLabel';
import { Headline } from './Headline';
import { RelatedStories } from './RelatedStories';
import { ReportsLink } from './ReportsSheet';

const PICTURE_ASPECT = 16 / 9;

interface ArticlePageProps {
  article: Article;
  source: Source;
}

export function ArticlePage({ article, source }: ArticlePageProps) {
  const insets = useSafeAreaInsets();
  const pictureHeight = (useColumnWidth() - 2 * GUTTER) / PICTURE_ASPECT;
  const [isPictureInView, setIsPictureInView] = useState(true);
  return (
    <ScrollView
      testID="article-page"
      contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setIsPictureInView(nativeEvent.contentOffset.y < pictureHeight)
      }
    >
      <ArticleBody article={article} source={source} isPictureInView={isPictureInView} />
      <RelatedStories article={article} />
    </ScrollView>
  );
}

interface ArticleBodyProps {
  article: Article;
  source: Source;
  isPictureInView: boolean;
}

function ArticleBody({ article, source, isPictureInView }: ArticleBodyProps) {
  const { title, summary, category, videoUrl, topicId } = article;
  const { t } = useTranslation('article');
  const pictureUrl = usePictureUrl(article, 'wide');
  const openOriginal = useOpenOriginal(article);
  const hasVideo = videoUrl !== null && isLoadable(videoUrl);
  return (
    <View role="article" className="px-4">
      <View className="overflow-hidden rounded-card">
        <ArticlePicture
          url={pictureUrl}
          category={category}
          shape={pictureUrl || hasVideo ? 'hero' : 'band'}
        />
        {hasVideo && <ArticleVideo key={videoUrl} url={videoUrl} isInView={isPictureInView} />}
      </View>
      <CategoryLink category={category} />
      <View className="gap-4">
        <Headline text={title} />
        <SourceBadge source={source} publishedAt={article.publishedAt} />
        {summary !== '' && <Text selectable>{summary}</Text>}
        <Button
          label={t('readFullStory', { source: source.name })}
          icon="open-outline"
          onPress={openOriginal}
        />
        <ReportsLink article={article} />
        {topicId !== null && <TopicLink topicId={topicId} offersFollow />}
      </View>
    </View>
  );
}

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
