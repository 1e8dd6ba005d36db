import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { StoryAbsence } from '@/components/article/StoryAbsence';
import { StoryBody } from '@/components/article/StoryBody';
import { DetailScreen } from '@/components/navigation/DetailScreen';
import type { RootRoutes } from '@/components/navigation/routes';
import { useSource } from '@/hooks/useSource';
import { useStory } from '@/hooks/useStory';
import { markRead } from '@/store/readMarks';

type ArticleScreenProps = NativeStackScreenProps<RootRoutes, 'Article'>;

export function ArticleScreen({ route, navigation }: ArticleScreenProps) {
  const { article, status, retry } = useStory(route.params.id);
  const source = useSource(article?.sourceId ?? '');

  useEffect(() => {
    if (!article) return;
    markRead(article.id);
    navigation.setOptions({ title: article.title });
  }, [article, navigation]);

  return (
    <DetailScreen>
      {article && source ? (
        <StoryBody article={article} source={source} />
      ) : (
        <StoryAbsence status={status} onRetry={retry} />
      )}
    </DetailScreen>
  );
}
