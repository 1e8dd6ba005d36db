import type { Article } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SectionTitle } from '@/components/ui/Titles';
import { Touchable } from '@/components/ui/Touchable';
import { useFrontPage, useNewsList } from '@/hooks/lists';
import { useRootNavigation } from '@/hooks/navigation';
import { useSource } from '@/hooks/sources';
import { useHasLargeText } from '@/hooks/theme';
import { TopStories } from './TopStories';

/** All that Home shows above the rows of Latest. */
export function FrontPage() {
  const { breaking, topStories } = useFrontPage();
  const [leading] = topStories;
  return (
    <View className="gap-4">
      {breaking && <BreakingBanner article={breaking} />}
      {/* The key takes the carousel back to its start when another story leads. */}
      {leading && <TopStories key={leading.id} articles={topStories} />}
      <LatestTitle />
    </View>
  );
}

/** Shown only above rows, not above a skeleton or a notice. */
function LatestTitle() {
  const { t } = useTranslation('home');
  const { status } = useNewsList('latest', false);
  return status === 'ready' ? <SectionTitle title={t('latest')} /> : <View />;
}

interface BreakingBannerProps {
  article: Article;
}

function BreakingBanner({ article }: BreakingBannerProps) {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const source = useSource(article.sourceId);
  const hasLargeText = useHasLargeText();
  if (!source) return null;

  return (
    <Touchable
      spokenAs={`${t('breaking')}: ${article.title}, ${source.name}`}
      className="mx-4 flex-row items-center gap-3 rounded-control bg-danger px-3.5 py-3"
      onPress={() => navigation.navigate('Article', { id: article.id })}
    >
      {!hasLargeText && <Icon name="flash" size={22} tone="on-danger" />}
      <View className="flex-1 gap-0.5">
        <Text variant="overline" tone="on-danger">
          {`${t('breaking')} · ${source.name}`}
        </Text>
        <Text variant="headline" tone="on-danger" numberOfLines={hasLargeText ? undefined : 3}>
          {article.title}
        </Text>
      </View>
      {!hasLargeText && <Icon name="chevron-forward" size={18} tone="on-danger" />}
    </Touchable>
  );
}
