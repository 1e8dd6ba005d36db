import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ScreenFallback } from '@/components/navigation/ScreenFallback';
import { ArticleActions } from '@/components/article/ArticleActions';
import { ArticlePage, ArticleSkeleton } from '@/components/article/ArticlePage';
import { BackBar } from '@/components/navigation/BackBar';
import type { RootRoutes } from '@/hooks/navigation';
import { Screen } from '@/components/ui/Screen';
import { useArticle } from '@/hooks/article';
import { useNewsText } from '@/hooks/theme';
import { markRead } from '@/store/readMarks';

type ArticleScreenProps = NativeStackScreenProps<RootRoutes, 'Article'>;

export function ArticleScreen({ route, navigation }: ArticleScreenProps) {
  const { status, article, source, retry } = useArticle(route.params.id);

  useEffect(() => {
    if (!article) return;
    markRead(article.id);
    markRead(article.eventId);
  }, [article]);

  const title = useNewsText(article?.title);
  useEffect(() => navigation.setOptions({ title }), [title, navigation]);

  return (
    <Screen>
      <BackBar>
        {status === 'ready' && <ArticleActions article={article} source={source} />}
      </BackBar>
      {status === 'ready' ? (
        <ArticlePage article={article} source={source} />
      ) : (
        <ScreenFallback
          subject="article"
          status={status}
          skeleton={<ArticleSkeleton />}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
