import type { Article, Source } from '@vrelo/core';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnWidth } from '@/hooks/theme';
import { GUTTER } from '@/theme/tokens';
import { RelatedStories } from './RelatedStories';
import { ArticleBody } from './ArticleBody';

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
      testID="story-page"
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
