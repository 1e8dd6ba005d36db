import type { Article, Source } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLoadable } from '@/platform/isLoadable';
import { SourceBadge } from '@/components/source/SourceBadge';
import { TopicLink } from '@/components/topic/TopicLink';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOpenOriginal } from '@/hooks/article';
import { usePictureUrl } from '@/hooks/media';
import { CategoryLink } from './CategoryLink';
import { Headline } from './Headline';
import { ArticlePicture } from './ArticlePicture';
import { ArticleVideo } from './ArticleVideo';

interface ArticleBodyProps {
  article: Article;
  source: Source;
  isPictureInView: boolean;
}

export function ArticleBody({ article, source, isPictureInView }: ArticleBodyProps) {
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
        {topicId !== null && <TopicLink topicId={topicId} />}
      </View>
    </View>
  );
}
