import {
  useFocusEffect,
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Linking } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/store/toast';

export type TabRoutes = {
  Home: undefined;
  /** `category` may come from a link, so it can be any text. */
  Categories: { category?: string } | undefined;
  Search: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Article: { id: string };
  Topic: { id: string };
  /** Takes an article, never a url, so that no link can open a page of its choosing in the app. */
  Browser: { articleId: string };
  CategoryOrder: undefined;
  SourceList: undefined;
  SignIn: undefined;
};

export function useRootNavigation() {
  return useNavigation<NavigationProp<RootRoutes>>();
}

/** Takes over the system's Back while there is a handler. Without one, Back leaves the screen. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const gestureEnabled = onBack === undefined;
  // iOS goes back by a swipe, which the web view gets only if the screen does not take it.
  useEffect(() => navigation.setOptions({ gestureEnabled }), [navigation, gestureEnabled]);

  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

/** In the phone's own browser, or a new tab. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: i18n.t('linkFailed', { ns: 'article' }), tone: 'failure' }),
  );
}
