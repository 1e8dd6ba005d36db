import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { CrashedApp } from '@/components/navigation/ScreenGuard';
import { FONT_FILES } from '@/theme/fontFiles';
import { FirstLaunch } from './FirstLaunch';
import { RootNavigator } from './RootNavigator';
import { useIsPrepared } from './startup';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isPrepared = useIsPrepared();

  // The news in the system's font is better than none.
  const isReady = isPrepared && (hasFonts || fontError !== null);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          {isReady && (
            <ErrorBoundary FallbackComponent={CrashedApp} onError={() => SplashScreen.hide()}>
              <FirstLaunch>
                <RootNavigator onReady={SplashScreen.hide} />
              </FirstLaunch>
            </ErrorBoundary>
          )}
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
