import type { Article, Source } from '@vrelo/core';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '@/components/navigation/routes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsRead } from '@/hooks/useIsRead';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useSource } from '@/hooks/useSource';
import { CategoryLabel } from './CategoryLabel';
import { highlighted, type Highlight } from './highlighted';
import { StoryByline } from './StoryByline';
import { StoryPicture } from './StoryPicture';

const HEADLINE_LINES = { thumbnail: 5, cover: 3, band: 5 };

export interface StoryCardProps {
  article: Article;
  variant?: 'row' | 'lead';
  /** Keeps the picture's place without downloading it, while the card is far out of sight. */
  isPictureHeld?: boolean;
  /** A stored copy, which stands in once the source is disabled. */
  source?: Source;
  /** Matches in the title. */
  highlights?: readonly Highlight[];
  excerpt?: { text: string; highlights: readonly Highlight[] } | null;
}

export const StoryCard = memo(function StoryCard({
  article,
  variant = 'row',
  isPictureHeld = false,
  source: storedSource,
  highlights,
  excerpt,
}: StoryCardProps) {
  const { id, title, category, imageUrl, sourceCount } = article;
  const { t } = useTranslation('story');
  const navigation = useRootNavigation();
  const source = useSource(article.sourceId) ?? storedSource;
  const isRead = useIsRead(id);
  const age = useRelativeTime(article.publishedAt);
  const hasLargeText = useHasLargeText();
  if (!source) return null;

  const wideShape = imageUrl === null ? 'band' : 'cover';
  const shape = variant === 'lead' || hasLargeText ? wideShape : 'thumbnail';
  const picture = (
    <StoryPicture url={isPictureHeld ? null : imageUrl} category={category} shape={shape} />
  );
  const spoken = [
    title,
    source.name,
    t(`category.${category}`),
    age,
    sourceCount > 1 && t('sources', { count: sourceCount }),
    excerpt?.text,
    isRead && t('alreadyRead'),
  ];

  return (
    <Touchable
      testID="story-card"
      spokenAs={spoken.filter(Boolean).join(', ')}
      className="grow overflow-hidden rounded-card border border-line/70 bg-card"
      onPress={() => navigation.navigate('Article', { id }, { pop: true })}
    >
      {shape !== 'thumbnail' && picture}
      <View className={clsx('justify-between gap-2 px-4 pb-3 pt-4', shape !== 'band' && 'grow')}>
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <CategoryLabel category={category} />
            <Text
              testID="story-title"
              variant={variant === 'lead' && !hasLargeText ? 'lead' : 'headline'}
              tone={isRead ? 'muted' : 'ink'}
              numberOfLines={hasLargeText ? undefined : HEADLINE_LINES[shape]}
            >
              {highlighted(title, highlights)}
            </Text>
          </View>
          {shape === 'thumbnail' && picture}
        </View>
        {excerpt && (
          <Text variant="detail" tone="muted">
            {highlighted(excerpt.text, excerpt.highlights)}
          </Text>
        )}
        <StoryByline source={source} age={age} sourceCount={sourceCount} />
      </View>
      {isRead && <Text className="native:hidden web:sr-only">{t('alreadyRead')}</Text>}
    </Touchable>
  );
});
