import type { Article, Source } from '@vrelo/core';
import { View } from 'react-native';
import { SourceBadge } from '@/components/source/SourceBadge';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { CategoryLink } from './CategoryLink';
import { FullStoryButton } from './FullStoryButton';
import { StoryPicture } from './StoryPicture';

/** Syne is wide: a longer headline, or one in capitals, would fill a phone's screen. */
function suitsDisplayFace(title: string): boolean {
  return title.length <= 100 && !/\p{Lu}{6}/u.test(title);
}

interface StoryBodyProps {
  article: Article;
  source: Source;
}

export function StoryBody({ article, source }: StoryBodyProps) {
  const { title, summary, category, imageUrl } = article;
  const hasLargeText = useHasLargeText();
  return (
    <View role="article" className="px-4">
      <View className="overflow-hidden rounded-card">
        <StoryPicture url={imageUrl} category={category} shape={imageUrl ? 'hero' : 'band'} />
      </View>
      <CategoryLink category={category} />
      <View className="gap-4">
        <Text
          selectable
          role="heading"
          variant={suitsDisplayFace(title) && !hasLargeText ? 'heading' : 'lead'}
        >
          {title}
        </Text>
        <SourceBadge source={source} publishedAt={article.publishedAt} />
        {summary !== '' && <Text selectable>{summary}</Text>}
        <FullStoryButton url={article.url} sourceName={source.name} />
      </View>
    </View>
  );
}
