import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '@/components/navigation/routes';
import { Notice } from '@/components/ui/Notice';
import type { useStory } from '@/hooks/useStory';
import { StoryCardSkeleton } from './StoryCardSkeleton';

interface StoryAbsenceProps {
  status: ReturnType<typeof useStory>['status'];
  onRetry: () => void;
}

/** What Article shows while it has no story: still loading, out of reach, or gone. */
export function StoryAbsence({ status, onRetry }: StoryAbsenceProps) {
  const { t } = useTranslation(['article', 'common']);
  const navigation = useRootNavigation();

  if (status === 'unavailable') {
    const retry = { label: t('common:retry'), onPress: onRetry };
    return <Notice icon="cloud-offline" title={t('unavailable')} action={retry} />;
  }
  if (status === 'missing') {
    const goHome = {
      label: t('toLatest'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    };
    return <Notice icon="newspaper" title={t('missing')} action={goHome} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('common:loading')} className="px-4">
      <StoryCardSkeleton variant="lead" />
    </View>
  );
}
