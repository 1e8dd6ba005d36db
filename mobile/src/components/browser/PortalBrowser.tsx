import type { Article } from '@vrelo/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { WebView } from 'react-native-webview';
import { ShareButton } from '@/components/article/ArticleActions';
import { IconButton } from '@/components/ui/Button';
import { RetryNotice } from '@/components/ui/Notice';
import { BrowserBar } from './BrowserBar';
import { openOutside, useSystemBack } from '@/hooks/navigation';
import { WebPage, type PageState } from './WebPage';

const UNLOADED = { canGoBack: false, progress: 0, hasFailed: false };

interface PortalBrowserProps {
  article: Pick<Article, 'url' | 'title'>;
}

export function PortalBrowser({ article }: PortalBrowserProps) {
  const { t } = useTranslation('article');
  const webViewRef = useRef<WebView>(null);
  const [startUrl, setStartUrl] = useState(article.url);
  const [page, setPage] = useState<PageState>({ ...article, ...UNLOADED });

  // A failed web view may have lost its process, so it gives way to a new one.
  function restartAt({ url, title }: PortalBrowserProps['article']) {
    setStartUrl(url);
    setPage({ url, title, ...UNLOADED });
  }

  const reload = () => (page.hasFailed ? restartAt(page) : webViewRef.current?.reload());
  const goBack = () => (page.hasFailed ? restartAt(article) : webViewRef.current?.goBack());
  useSystemBack(page.canGoBack ? goBack : undefined);

  return (
    <>
      <BrowserBar url={page.url} progress={page.progress} onReload={reload} />
      {page.hasFailed ? (
        <ScrollView contentContainerClassName="grow">
          <RetryNotice
            title={t('pageFailed.title')}
            detail={t('pageFailed.detail')}
            onRetry={reload}
          />
        </ScrollView>
      ) : (
        <WebPage
          ref={webViewRef}
          startUrl={startUrl}
          onChange={(change) => setPage((before) => ({ ...before, ...change }))}
        />
      )}
      <View className="flex-row gap-1 border-t border-line px-3.5 py-2">
        <IconButton
          icon="chevron-back"
          label={t('previousPage')}
          disabled={!page.canGoBack}
          onPress={goBack}
        />
        <View className="flex-1" />
        <ShareButton title={page.canGoBack ? page.title : article.title} url={page.url} />
        <IconButton
          icon="open-outline"
          label={t('openOutside')}
          onPress={() => openOutside(page.url)}
        />
      </View>
    </>
  );
}
