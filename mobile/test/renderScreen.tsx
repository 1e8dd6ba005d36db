import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { i18n } from '@/i18n/i18n';

const Stack = createNativeStackNavigator();
const DESTINATIONS = ['Tabs', 'Article', 'Topic', 'CategoryOrder', 'SourceList', 'SignIn'];
const Blank = () => null;

/** Renders `element` as a route. `navigation.getCurrentRoute()` then tells where a tap led. */
export function renderScreen(element, { language = 'en', params = undefined } = {}) {
  void i18n.changeLanguage(language);
  const navigation = createNavigationContainerRef();
  const client = new QueryClient({
    // A finite time would be a timer, which keeps Jest from exiting.
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false },
      mutations: { gcTime: Infinity },
    },
  });

  function Providers({ children }) {
    return (
      <QueryClientProvider client={client}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" initialParams={params}>
              {() => children}
            </Stack.Screen>
            {DESTINATIONS.map((name) => (
              <Stack.Screen key={name} name={name} component={Blank} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    );
  }

  return { ...render(element, { wrapper: Providers }), navigation };
}
