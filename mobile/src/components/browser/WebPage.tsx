import type { RefObject } from 'react';
import { WebView } from 'react-native-webview';

// The library hands whatever is not on this list to other apps, without asking `mayLoad`.
const EVERY_ORIGIN = ['*'];

export interface PageState {
  url: string;
  title: string;
  canGoBack: boolean;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

interface WebPageProps {
  startUrl: string;
  onChange: (change: Partial<PageState>) => void;
  ref: RefObject<WebView | null>;
}

/** A web view that loads only http(s), in one window, and starts no other app. */
export function WebPage({ startUrl, onChange, ref }: WebPageProps) {
  const fail = () => onChange({ hasFailed: true, progress: 1 });

  function openHere(url: string) {
    if (isWebUrl(url)) ref.current?.injectJavaScript(`location.assign(${JSON.stringify(url)});`);
  }

  return (
    <WebView
      ref={ref}
      testID="web-page"
      source={{ uri: startUrl }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={({ nativeEvent }) => openHere(nativeEvent.targetUrl)}
      mediaPlaybackRequiresUserAction
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsBackForwardNavigationGestures
      onNavigationStateChange={({ url, title, canGoBack }) => {
        if (isWebUrl(url)) onChange({ url, title, canGoBack });
      }}
      onLoadProgress={({ nativeEvent }) => onChange({ progress: nativeEvent.progress })}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}

export const isWebUrl = (url: string) => /^https?:\/\//i.test(url) && URL.canParse(url);

export function hostOf(url: string): string {
  return isWebUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}

/** Embedded posts and players start as an empty frame, which loads nothing. */
export function mayLoad({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
  return isWebUrl(url) || (!isTopFrame && /^about:(?:blank|srcdoc)$/.test(url));
}
