import type { Article, Excerpt, Highlight, Source } from '@vrelo/core';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsRead } from '@/hooks/article';
import { usePictureUrl } from '@/hooks/media';
import { useSource } from '@/hooks/sources';
import { useColumnWidth, useHasLargeText } from '@/hooks/theme';
import { useRelativeTime } from '@/hooks/time';
import { COLUMN_WIDTH } from '@/theme/tokens';
import { ArticleFrame } from './ArticleFrame';
import { ArticlePicture, PICTURE_SHAPES } from './ArticlePicture';
import { Byline } from './Byline';
import { CategoryLabel } from './CategoryLabel';
import { highlighted } from './highlighted';

const HEADLINE_LINES = { thumbnail: 5, cover: 3, band: 5 };

export interface NewsCardProps {
  article: Article;
  variant?: 'row' | 'lead';
  /** Keeps the picture's place without downloading it, while the card is far out of sight. */
  isPictureHeld?: boolean;
  /** A stored copy, which stands in once the source is disabled. */
  source?: Source;
  /** Matches in the title. */
  highlights?: readonly Highlight[];
  excerpt?: Excerpt | null;
}

export const NewsCard = memo(function NewsCard({
  article,
  variant = 'row',
  isPictureHeld = false,
  source: storedSource,
  highlights,
  excerpt,
}: NewsCardProps) {
  const { id, title, summary, category, imageUrl, sourceCount } = article;
  const { t } = useTranslation('news');
  const source = useSource(article.sourceId) ?? storedSource;
  const isRead = useIsRead(id);
  const age = useRelativeTime(article.publishedAt);
  const hasLargeText = useHasLargeText();
  const isRoomy = useColumnWidth() === COLUMN_WIDTH;
  const isWide = variant === 'lead' || hasLargeText;
  const pictureUrl = usePictureUrl(article, isWide ? 'wide' : 'thumbnail');
  if (!source) return null;

  const wideShape = imageUrl === null ? 'band' : 'cover';
  const shape = isWide ? wideShape : 'thumbnail';
  const picture = (
    <ArticlePicture url={isPictureHeld ? null : pictureUrl} category={category} shape={shape} />
  );
  const details = [
    t(`category.${category}`),
    age,
    sourceCount > 1 && t('sources', { count: sourceCount }),
    excerpt?.text,
  ];
  // On a tablet a headline takes one line, and would leave its thumbnail beside a gap.
  const showsSummary = isRoomy && !isWide && !excerpt && summary !== '';
  // A match must not be cut off.
  const isUncut = hasLargeText || Boolean(highlights?.length);

  return (
    <ArticleFrame {...{ article, source, isRead, details }} bookmarkAt="bottom">
      {isWide && picture}
      <View className="gap-2 px-4 pb-3 pt-4">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <CategoryLabel category={category} />
            <Text
              testID="article-title"
              variant={variant === 'lead' && !hasLargeText ? 'lead' : 'headline'}
              tone={isRead ? 'muted' : 'ink'}
              numberOfLines={isUncut ? undefined : HEADLINE_LINES[shape]}
            >
              {highlighted(title, highlights)}
            </Text>
            {showsSummary && (
              <Text variant="detail" tone="muted" numberOfLines={2}>
                {summary}
              </Text>
            )}
          </View>
          {!isWide && picture}
        </View>
        {excerpt && (
          <Text variant="detail" tone="muted">
            {highlighted(excerpt.text, excerpt.highlights)}
          </Text>
        )}
        <Byline source={source} time={age} sourceCount={sourceCount} />
      </View>
    </ArticleFrame>
  );
});

type NewsCardSkeletonProps = Pick<NewsCardProps, 'variant'>;

export function NewsCardSkeleton({ variant = 'row' }: NewsCardSkeletonProps) {
  return (
    <Card testID="article-skeleton">
      {variant === 'lead' && <View className={clsx('bg-line', PICTURE_SHAPES.cover)} />}
      <View className="gap-3 p-4">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-2.5">
            <View className="h-3 w-16 rounded-full bg-line" />
            <View className="h-4 w-11/12 rounded-full bg-line" />
            <View className="h-4 w-2/3 rounded-full bg-line" />
          </View>
          {variant === 'row' && (
            <View className={clsx('rounded-picture bg-line', PICTURE_SHAPES.thumbnail)} />
          )}
        </View>
        <View className="h-4 w-2/5 rounded-full bg-line" />
      </View>
    </Card>
  );
}
