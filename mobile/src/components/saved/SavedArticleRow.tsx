import { openSave, type Article, type Save } from '@vrelo/core';
import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { NewsCard } from '@/components/article/NewsCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { heldArticles } from '@/lists/listQuery';
import { ignoreDraggedClicks } from '@/platform/ignoreDraggedClicks';
import { unsave } from '@/saved/actions';

/** A save holds no event, so its card shows the other portals while the device has its news. */
function withHeldEvent(article: Article): Article {
  const { eventId } = heldArticles(({ id }) => id === article.id)[0] ?? article;
  const { eventSourceIds } = heldArticles((it) => it.eventId === eventId)[0] ?? article;
  return { ...article, eventId, eventSourceIds };
}

export const SavedArticleRow = memo(function SavedArticleRow({ save }: { save: Save }) {
  const { article, source } = openSave(save);
  return (
    <View className="pb-1.5">
      <SwipeToRemove id={article.id} onRemove={() => unsave(article.id)}>
        <NewsCard article={withHeldEvent(article)} source={source} />
      </SwipeToRemove>
    </View>
  );
});

/** Far enough to have uncovered the word "Remove". */
const REMOVING_DISTANCE = 96;
const BRISK_SPRING = { mass: 0.5, stiffness: 700 };

interface SwipeToRemoveProps {
  /** A recycled row starts closed again when this changes. */
  id: string;
  /** False if the row stays. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
}

function SwipeToRemove({ id, onRemove, children }: SwipeToRemoveProps) {
  const ref = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => ref.current?.reset(), [id]);

  async function remove() {
    if (!(await onRemove())) ref.current?.close();
  }

  return (
    <Swipeable
      ref={ref}
      rightThreshold={REMOVING_DISTANCE}
      animationOptions={BRISK_SPRING}
      renderRightActions={() => <RemovalGround />}
      onSwipeableOpen={() => void remove()}
    >
      <View ref={ignoreDraggedClicks} className="px-4">
        {children}
      </View>
    </Swipeable>
  );
}

/** Hidden from screen readers, which remove a save by its bookmark. */
function RemovalGround() {
  const { t } = useTranslation('saved');
  return (
    <View aria-hidden className="flex-1 px-4">
      <View className="flex-1 items-end justify-center rounded-control bg-danger px-5">
        <View className="items-center gap-1">
          <Icon name="trash" size={22} tone="on-danger" />
          <Text variant="detail" weight="bold" tone="on-danger">
            {t('remove')}
          </Text>
        </View>
      </View>
    </View>
  );
}
