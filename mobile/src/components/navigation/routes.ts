import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  /** `category` may come from a link, so it can be any text. */
  Categories: { category?: string } | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Article: { id: string };
  CategoryOrder: undefined;
};

export function useRootNavigation() {
  return useNavigation<NavigationProp<RootRoutes>>();
}
