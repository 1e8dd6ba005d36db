import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Absence } from '@/components/article/Absence';
import { StoryActions } from '@/components/article/StoryActions';
import { StoryPage } from '@/components/article/StoryPage';
import { StorySkeleton } from '@/components/article/StorySkeleton';
import { BackBar } from '@/components/navigation/BackBar';
import type { RootRoutes } from '@/components/navigation/routes';
import { Screen } from '@/components/ui/Screen';
import { useStory } from '@/hooks/article/useStory';
import { markRead } from '@/store/readMarks';

type ArticleScreenProps = NativeStackScreenProps<RootRoutes, 'Article'>;

export function ArticleScreen({ route, navigation }: ArticleScreenProps) {
  const { status, article, source, retry } = useStory(route.params.id);

  useEffect(() => {
    if (!article) return;
    markRead(article.id);
    navigation.setOptions({ title: article.title });
  }, [article, navigation]);

  return (
    <Screen>
      <BackBar>{status === 'ready' && <StoryActions article={article} source={source} />}</BackBar>
      {status === 'ready' ? (
        <StoryPage article={article} source={source} />
      ) : (
        <Absence subject="article" status={status} skeleton={<StorySkeleton />} onRetry={retry} />
      )}
    </Screen>
  );
}
