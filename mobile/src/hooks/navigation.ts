import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';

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
