import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { guardScreen } from '@/components/navigation/ScreenGuard';
import type { RootRoutes } from '@/components/navigation/routes';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { useNewsWatch } from '@/hooks/useNewsWatch';
import { linking } from './linking';
import { ArticleScreen } from './screens/ArticleScreen';
import { CategoryOrderScreen } from './screens/CategoryOrderScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// On the web, any other presentation takes the covered screen out of the layout, and its lists
// lose their place.
const presentation = Platform.OS === 'web' ? 'transparentModal' : undefined;

interface RootNavigatorProps {
  onReady: () => void;
}

export function RootNavigator({ onReady }: RootNavigatorProps) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  useNewsWatch();

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, presentation }}
        screenLayout={guardScreen}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Article" component={ArticleScreen} getId={({ params }) => params.id} />
        <Stack.Screen
          name="CategoryOrder"
          component={CategoryOrderScreen}
          options={{ presentation: presentation ?? 'modal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
