import type { Article, Source } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SaveButton } from '@/components/saved/SaveButton';
import { CARD_SURFACE } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenArticle } from '@/hooks/article';
import { useSaveToggle } from '@/hooks/saved';

const BOOKMARK_PLACES = {
  top: 'absolute right-1 top-[3px]',
  bottom: 'absolute bottom-[3px] right-1',
};

interface ArticleFrameProps {
  article: Article;
  source: Source;
  isRead: boolean;
  /** What a phone's screen reader says after the headline and the source. */
  details: readonly (string | false | undefined)[];
  bookmarkAt: keyof typeof BOOKMARK_PLACES;
  children: ReactNode;
}

/** A card that opens its article, with a bookmark over one corner. */
export function ArticleFrame({
  article,
  source,
  isRead,
  details,
  bookmarkAt,
  children,
}: ArticleFrameProps) {
  const { t } = useTranslation(['news', 'saved']);
  const open = useOpenArticle(article);
  const { isSaved, toggle } = useSaveToggle(article, source);
  const spoken = [article.title, source.name, ...details, isRead && t('alreadyRead')];

  return (
    <View className="grow">
      <Touchable
        testID="article-card"
        spokenAs={spoken.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'save', label: t(isSaved ? 'saved:unsave' : 'saved:save') }]}
        className={clsx('grow', CARD_SURFACE)}
        onAccessibilityAction={toggle}
        onPress={open}
      >
        {children}
        {isRead && <Text className="native:hidden web:sr-only">{t('alreadyRead')}</Text>}
      </Touchable>
      {/* A phone's screen reader saves by the card's action. A browser has no such actions. */}
      <View aria-hidden={Platform.OS !== 'web'} className={BOOKMARK_PLACES[bookmarkAt]}>
        <SaveButton isSaved={isSaved} onPress={toggle} />
      </View>
    </View>
  );
}
