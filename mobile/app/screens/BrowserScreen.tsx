import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { ScreenFallback } from '@/components/navigation/ScreenFallback';
import { PortalBrowser } from '@/components/browser/PortalBrowser';
import { BackBar } from '@/components/navigation/BackBar';
import type { RootRoutes } from '@/hooks/navigation';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Loading';
import { useArticle } from '@/hooks/article';

type BrowserScreenProps = NativeStackScreenProps<RootRoutes, 'Browser'>;

export function BrowserScreen({ route }: BrowserScreenProps) {
  const { status, article, retry } = useArticle(route.params.articleId);
  return (
    <Screen edges={['top', 'bottom']}>
      {status === 'ready' ? (
        <PortalBrowser article={article} />
      ) : (
        <>
          <BackBar />
          <ScreenFallback
            subject="article"
            status={status}
            skeleton={<Spinner />}
            onRetry={retry}
          />
        </>
      )}
    </Screen>
  );
}
