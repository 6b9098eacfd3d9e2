import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ICON_FONT } from '@/components/ui/icon';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { Runtime } from '@/lib/runtime/runtime';

import { CrashScreen } from './crash-screen';
import { RootNavigator } from './navigation/root-navigator';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...ICON_FONT };

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoaded = useStore(runtime.store, (state) => state.isLoaded);
  const isReady = isLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
