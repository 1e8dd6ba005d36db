import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { guardScreen } from '@/components/navigation/ScreenGuard';
import { PushBannerHost } from '@/components/push/PushBanner';
import type { RootRoutes } from '@/hooks/navigation';
import { ToastHost } from '@/components/ui/Toast';
import { useNavigationTheme } from '@/hooks/theme';
import { linking } from './linking';
import { ArticleScreen } from './screens/ArticleScreen';
import { BrowserScreen } from './screens/BrowserScreen';
import { CategoryOrderScreen } from './screens/CategoryOrderScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SourceListScreen } from './screens/SourceListScreen';
import { TopicScreen } from './screens/TopicScreen';
import { start } from './startup';
import { openOnTop } from './stackRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// On the web, any other presentation takes the covered screen out of the layout, and its lists
// lose their place.
const presentation = Platform.OS === 'web' ? 'transparentModal' : undefined;

/** iOS presents a sheet above the app's root view, and so above its toasts. */
function sheetLayout(screen: { children: ReactElement }) {
  return (
    <>
      {guardScreen(screen)}
      {Platform.OS === 'ios' && <ToastHost />}
    </>
  );
}

interface RootNavigatorProps {
  onReady: () => void;
}

export function RootNavigator({ onReady }: RootNavigatorProps) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => (canNavigate ? start(navigation) : undefined), [canNavigate, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
      onReady={() => {
        setCanNavigate(true);
        onReady();
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, presentation }}
        screenLayout={guardScreen}
        UNSTABLE_router={openOnTop}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        {/* From iOS 26 a swipe anywhere goes back, which would close a portal's gallery. */}
        <Stack.Screen
          name="Browser"
          component={BrowserScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="SourceList" component={SourceListScreen} />
        <Stack.Group
          screenOptions={{ presentation: presentation ?? 'modal' }}
          screenLayout={sheetLayout}
        >
          <Stack.Screen name="CategoryOrder" component={CategoryOrderScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <PushBannerHost />
      <ToastHost />
    </NavigationContainer>
  );
}
