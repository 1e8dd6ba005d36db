import type { Article } from '@vrelo/core';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { NewsCard } from '@/components/article/NewsCard';
import { SectionTitle } from '@/components/ui/Titles';
import { useColumnWidth, useHasLargeText } from '@/hooks/theme';
import { GUTTER } from '@/theme/tokens';

const CARD_SHARE = { usual: 0.8, withLargeText: 0.87 };

/** The card that peeks in, and the one after it. The rest cost no data until the reader swipes. */
const PICTURES_AHEAD = 2;

const CARDS_IN_SIGHT = 2;

/** The cards in sight, and the one with the longest headline, which gives the row its height. */
function isDrawnFirst(articles: readonly Article[], index: number): boolean {
  const lengths = articles.map(({ title }) => title.length);
  return index < CARDS_IN_SIGHT || index === lengths.indexOf(Math.max(...lengths));
}

interface TopStoriesProps {
  articles: readonly Article[];
}

export function TopStories({ articles }: TopStoriesProps) {
  const { t } = useTranslation('home');
  const [furthestSeen, setFurthestSeen] = useState(0);
  const share = useHasLargeText() ? CARD_SHARE.withLargeText : CARD_SHARE.usual;
  const cardWidth = Math.round(useColumnWidth() * share);
  const step = cardWidth + GUTTER;
  // The launch waits for few cards. The rest follow at once, so that no swipe changes the height.
  const drawsAll = useDeferredValue(true, false);

  return (
    <View testID="top-stories">
      <SectionTitle title={t('topStories')} />
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        snapToInterval={step}
        decelerationRate="fast"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setFurthestSeen(Math.max(furthestSeen, Math.round(nativeEvent.contentOffset.x / step)))
        }
        className="web:snap-x web:snap-mandatory web:scroll-px-4"
        contentContainerClassName="gap-4 px-4"
      >
        {articles.map((article, index) => (
          <View key={article.id} className="web:snap-start" style={{ width: cardWidth }}>
            {(drawsAll || isDrawnFirst(articles, index)) && (
              <NewsCard
                article={article}
                leadWidth={cardWidth}
                isPictureHeld={index > furthestSeen + PICTURES_AHEAD}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
