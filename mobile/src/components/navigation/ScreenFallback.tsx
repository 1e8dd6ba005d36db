import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRootNavigation } from '@/hooks/navigation';
import { Notice, RetryNotice } from '@/components/ui/Notice';

const ICONS = { article: 'newspaper', topic: 'layers' } as const;

interface ScreenFallbackProps {
  subject: keyof typeof ICONS;
  status: 'loading' | 'missing' | 'unavailable';
  skeleton: ReactNode;
  onRetry: () => void;
}

/** What a screen shows while its subject is still loading, out of reach, or gone. */
export function ScreenFallback({ subject, status, skeleton, onRetry }: ScreenFallbackProps) {
  const { t } = useTranslation(['article', 'topic']);
  const navigation = useRootNavigation();
  if (status === 'loading') return <View className="flex-1 overflow-hidden">{skeleton}</View>;

  const title = t(`${subject}:${status}`);
  const goHome = {
    label: t('article:toLatest'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
  };
  return (
    <ScrollView contentContainerClassName="grow">
      {status === 'missing' ? (
        <Notice icon={ICONS[subject]} title={title} action={goHome} />
      ) : (
        <RetryNotice title={title} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}
