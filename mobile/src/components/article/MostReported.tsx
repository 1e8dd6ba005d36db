import type { Article } from '@vrelo/core';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { GroupLabel } from '@/components/ui/Titles';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenArticle } from '@/hooks/article';
import { useIsRead, useOtherSources } from '@/hooks/events';
import { useSource } from '@/hooks/sources';
import { useHasLargeText } from '@/hooks/theme';
import { LINING_FIGURES } from '@/theme/tokens';

/** The header of a category's list: its most widely reported stories of the day, if any stand out. */
export function MostReported({ articles }: { articles: readonly Article[] }) {
  const { t } = useTranslation(['news', 'home']);
  if (articles.length === 0) return null;

  return (
    <View className="px-4">
      <View testID="most-reported" className="rounded-control bg-accent-tint/70 px-2.5 pb-1 pt-2">
        <GroupLabel label={t('mostReported')} tone="accent" />
        {articles.map((article, index) => (
          <RankedStory key={article.id} article={article} rank={index + 1} />
        ))}
      </View>
      <GroupLabel label={t('home:latest')} className="pb-1 pt-2" />
    </View>
  );
}

function RankedStory({ article, rank }: { article: Article; rank: number }) {
  const { t } = useTranslation('news');
  const source = useSource(article.sourceId);
  const andOthers = t('andOthers', { others: useOtherSources(article).length });
  const isRead = useIsRead(article);
  const open = useOpenArticle(article);
  const hasLargeText = useHasLargeText();
  if (!source) return null;

  return (
    <Touchable
      spokenAs={`${article.title}, ${source.name} ${andOthers}`}
      className={clsx('mx-1 min-h-touch flex-row py-1', rank > 1 && 'border-t border-ink/10')}
      onPress={open}
    >
      {!hasLargeText && (
        <Text variant="section" tone="accent" className="-mt-0.5 w-6" style={LINING_FIGURES}>
          {rank}
        </Text>
      )}
      <View className="flex-1">
        <Text
          testID="ranked-title"
          variant="compactHeadline"
          tone={isRead ? 'muted' : 'ink'}
          numberOfLines={hasLargeText ? undefined : 2}
        >
          {article.title}
        </Text>
        <Text variant="caption" tone="muted">
          <Text variant="caption" weight="bold">
            {source.name}
          </Text>{' '}
          {andOthers}
        </Text>
      </View>
    </Touchable>
  );
}
