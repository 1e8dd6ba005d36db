import type { RefObject } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import { openOutside } from '@/hooks/navigation';
import { isLoadable } from '@/platform/isLoadable';

// The library hands whatever is not on this list to other apps, without asking `admitRequest`.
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

/** iOS's usual rate. Without the prop, the new architecture sets 0 and a flick stops short. */
const DECELERATION_RATE = 0.998;

const isWebUrl = (url: string) => /^https?:\/\//i.test(url) && URL.canParse(url);

/** False for another app's link, and for plain http where the phone refuses it. */
const loadsHere = (url: string) => isWebUrl(url) && isLoadable(url);

export function hostOf(url: string): string {
  return isWebUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}

/** Whether the view may load a page. One on plain http opens in the phone's browser instead. */
function admitPage(url: string): boolean {
  if (isWebUrl(url) && !loadsHere(url)) openOutside(url);
  return loadsHere(url);
}

/** Android sets no `isTopFrame`. Embedded posts and players start as an empty frame. */
function admitRequest({ url, isTopFrame = true }: { url: string; isTopFrame?: boolean }): boolean {
  return isTopFrame ? admitPage(url) : loadsHere(url) || /^about:(?:blank|srcdoc)$/.test(url);
}

/** A web view that loads only web pages, in one window, and starts no app but the browser. */
export function WebPage({ startUrl, onChange, ref }: WebPageProps) {
  const fail = () => onChange({ hasFailed: true, progress: 1 });

  function openHere(url: string) {
    if (admitPage(url)) ref.current?.injectJavaScript(`location.assign(${JSON.stringify(url)});`);
  }

  const onError: WebViewProps['onError'] = (event) => {
    const { url, canGoBack } = event.nativeEvent;
    if (loadsHere(url) || !canGoBack) {
      fail();
      return;
    }
    // Android loads a refused link anyway if the refusal takes over 250 ms. No retry could work.
    event.preventDefault();
    ref.current?.goBack();
  };

  return (
    <WebView
      ref={ref}
      testID="web-page"
      source={{ uri: startUrl }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={admitRequest}
      onOpenWindow={({ nativeEvent }) => openHere(nativeEvent.targetUrl)}
      decelerationRate={DECELERATION_RATE}
      mediaPlaybackRequiresUserAction
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsBackForwardNavigationGestures
      onNavigationStateChange={({ url, title, canGoBack }) => {
        if (loadsHere(url)) onChange({ url, title, canGoBack });
      }}
      onLoadProgress={({ nativeEvent }) => onChange({ progress: nativeEvent.progress })}
      onError={onError}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
