import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import type { RootRoutes } from '@/hooks/navigation';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/')],
  // The default gives up after 150 ms, which loses the link on a slow start.
  getInitialURL: getLinkingURL,
  config: {
    // Puts the tabs under a screen that a link opened, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Categories: 'category/:category?',
          Search: 'search',
          Saved: 'saved',
          Settings: 'settings',
        },
      },
      Article: 'article/:id',
      Topic: 'topic/:id',
      CategoryOrder: 'category-order',
      SourceList: 'sources',
      SignIn: 'sign-in',
    },
  },
};
