import type { Article, Source } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SaveButton } from '@/components/saved/SaveButton';
import { CARD_SURFACE } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSaveToggle } from '@/hooks/saved';
import { useHasLargeText } from '@/hooks/theme';
import { useTextScale } from '@/platform/textScale';
import { Byline } from './Byline';
import { CoverageBadge, fitBadge } from './CoverageBadge';

/** The row's padding, logo, dot and bookmark, and an average letter of its text. */
const BYLINE = { fixedWidth: 92, letterWidth: 6.2 };

interface ArticleFrameProps {
  article: Article;
  source: Source;
  /** The other portals that report its event. */
  others: readonly Source[];
  time: string;
  width: number;
  /** Lets a long byline wrap. In a list, a badge that came later would then move the cards. */
  mayGrow?: boolean;
  isRead: boolean;
  /** What a phone's screen reader says between the source and the time. */
  details?: readonly (string | false | undefined)[];
  /** Set where the other reports unfold in place. */
  isUnfolded?: boolean;
  onPress: () => void;
  onPressOthers: () => void;
  children: ReactNode;
}

/** A card that ends in its byline. Buttons cannot nest, so "+3" and the bookmark lie over its corner. */
export function ArticleFrame(props: ArticleFrameProps) {
  const { article, source, others, time, isRead, details = [], isUnfolded, onPressOthers } = props;
  const { t } = useTranslation(['news', 'saved']);
  const { isSaved, toggle } = useSaveToggle(article, source);
  const hasOthers = others.length > 0;
  const hasLargeText = useHasLargeText();
  const textWidth = (source.name + time).length * BYLINE.letterWidth * useTextScale();
  // Under large text the buttons have a row to themselves.
  const room = props.width - BYLINE.fixedWidth - (hasLargeText ? 0 : textWidth);
  const { logoCount, width } = fitBadge(others, room);
  const spoken = [
    article.title,
    hasOthers ? `${source.name} ${t('andOthers', { others: others.length })}` : source.name,
    ...details,
    time,
    isRead && t('alreadyRead'),
  ];
  const actions = [
    { name: 'save', label: t(isSaved ? 'saved:unsave' : 'saved:save') },
    ...(hasOthers ? [{ name: 'reports', label: t('reports.title') }] : []),
  ];

  return (
    <View className="grow">
      <Touchable
        testID="article-card"
        spokenAs={spoken.filter(Boolean).join(', ')}
        accessibilityActions={actions}
        className={clsx('grow', CARD_SURFACE)}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'save' ? toggle() : onPressOthers()
        }
        onPress={props.onPress}
      >
        {props.children}
        <View
          className={clsx(
            'flex-row pl-3.5 pt-1.5',
            hasLargeText ? 'pb-touch pr-3.5' : 'pb-3 pr-10',
          )}
        >
          <Byline
            source={source}
            time={time}
            showsCity={isUnfolded}
            isOneLine={!hasLargeText && !props.mayGrow}
          />
          {hasOthers && !hasLargeText && <View style={{ width }} />}
        </View>
        {isRead && <Text className="native:hidden web:sr-only">{t('alreadyRead')}</Text>}
      </Touchable>
      {/* A phone's screen reader uses the card's actions. A browser has no such actions. */}
      <View aria-hidden={Platform.OS !== 'web'} className="absolute bottom-0 right-0 flex-row">
        {hasOthers && (
          <CoverageBadge {...{ others, logoCount, isUnfolded }} onPress={onPressOthers} />
        )}
        <SaveButton isSaved={isSaved} onPress={toggle} />
      </View>
    </View>
  );
}
