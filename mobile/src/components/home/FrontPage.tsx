import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFrontPage, useNewsList } from '@/hooks/lists';
import { BreakingBanner } from './BreakingBanner';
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

/** Heads rows only, never a skeleton or a notice. */
function LatestTitle() {
  const { t } = useTranslation('home');
  const { status } = useNewsList('latest', false);
  return status === 'ready' ? <SectionTitle title={t('latest')} /> : <View />;
}
