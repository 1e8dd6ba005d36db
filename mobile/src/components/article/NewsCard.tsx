import type { Article, Excerpt, Highlight, Source } from '@vrelo/core';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenArticle } from '@/hooks/article';
import { useIsRead, useOtherSources } from '@/hooks/events';
import { usePictureUrl } from '@/hooks/media';
import { useSource } from '@/hooks/sources';
import { useColumnWidth, useHasLargeText } from '@/hooks/theme';
import { useRelativeTime } from '@/hooks/time';
import { COLUMN_WIDTH, GUTTER } from '@/theme/tokens';
import { ArticleFrame } from './ArticleFrame';
import { ArticlePicture, PICTURE_SHAPES } from './ArticlePicture';
import { CategoryLabel } from './CategoryLabel';
import { highlighted } from './highlighted';
import { useShowReports } from './ReportsSheet';

const HEADLINES = {
  row: { variant: 'compactHeadline', lines: 4 },
  lead: { variant: 'lead', lines: 3 },
} as const;

interface NewsCardProps {
  article: Article;
  /** Makes it a lead of this width, with its picture across the top. */
  leadWidth?: number;
  /** False under the category's own chip. */
  showsCategory?: boolean;
  /** Keeps the picture's place without downloading it, while the card is far out of sight. */
  isPictureHeld?: boolean;
  /** A stored copy, used once the source is disabled. */
  source?: Source;
  /** Matches in the title. */
  highlights?: readonly Highlight[];
  excerpt?: Excerpt | null;
}

export const NewsCard = memo(function NewsCard({
  article,
  leadWidth,
  showsCategory = true,
  isPictureHeld = false,
  source: storedSource,
  highlights,
  excerpt,
}: NewsCardProps) {
  const { title, summary, category } = article;
  const { t } = useTranslation('news');
  const source = useSource(article.sourceId) ?? storedSource;
  const others = useOtherSources(article);
  const isRead = useIsRead(article);
  const time = useRelativeTime(article.publishedAt);
  const open = useOpenArticle(article);
  const showReports = useShowReports();
  const hasLargeText = useHasLargeText();
  const columnWidth = useColumnWidth();
  const isRoomy = columnWidth === COLUMN_WIDTH;
  const isLead = leadWidth !== undefined;
  const headline = HEADLINES[isLead && !hasLargeText ? 'lead' : 'row'];
  const pictureUrl = usePictureUrl(article, isLead ? 'wide' : 'thumbnail');
  if (!source) return null;

  const rowShape = pictureUrl === null ? 'placeholder' : 'thumbnail';
  const picture = (
    <ArticlePicture
      url={isPictureHeld ? null : pictureUrl}
      category={category}
      shape={isLead ? 'fill' : rowShape}
    />
  );
  const label = showsCategory && <CategoryLabel category={category} />;
  // Large text needs the whole width, so the picture moves above the headline.
  const isStacked = hasLargeText && !isLead;
  // On a tablet a headline takes one line, and would leave its thumbnail beside a gap.
  const showsSummary = isRoomy && !isLead && !hasLargeText && !excerpt && summary !== '';
  // A match must not be cut off.
  const isUncut = hasLargeText || Boolean(highlights?.length);

  return (
    <ArticleFrame
      {...{ article, source, others, time, isRead }}
      width={leadWidth ?? columnWidth - 2 * GUTTER}
      mayGrow={isLead}
      details={[showsCategory && t(`category.${category}`), excerpt?.text]}
      onPress={open}
      onPressOthers={() => showReports(article)}
    >
      {isLead && (
        <View className="grow">
          <View className={pictureUrl === null ? 'h-20' : 'aspect-cover w-full'} />
          {picture}
        </View>
      )}
      <View className="flex-row gap-2 px-3.5 pt-2">
        <View className="flex-1 gap-0.5">
          {isStacked ? (
            <View className="flex-row flex-wrap items-center gap-x-2 py-1">
              {picture}
              {label}
            </View>
          ) : (
            label
          )}
          <Text
            testID="article-title"
            variant={headline.variant}
            tone={isRead ? 'muted' : 'ink'}
            numberOfLines={isUncut ? undefined : headline.lines}
          >
            {highlighted(title, highlights)}
          </Text>
          {showsSummary && (
            <Text variant="detail" tone="muted" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </View>
        {!isLead && !isStacked && picture}
      </View>
      {excerpt && (
        <Text variant="detail" tone="muted" className="px-3.5 pt-1">
          {highlighted(excerpt.text, excerpt.highlights)}
        </Text>
      )}
    </ArticleFrame>
  );
});

export function NewsCardSkeleton() {
  return (
    <Card testID="article-skeleton" className="flex-row gap-3 px-3.5 py-3">
      <View className="flex-1 gap-2.5">
        <View className="h-4 w-11/12 rounded-full bg-line" />
        <View className="h-4 w-2/3 rounded-full bg-line" />
        <View className="mt-4 h-3.5 w-2/5 rounded-full bg-line" />
      </View>
      <View className={clsx('bg-line', PICTURE_SHAPES.thumbnail.frame)} />
    </Card>
  );
}
