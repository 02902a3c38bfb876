import Feather from '@expo/vector-icons/Feather';
import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, useServices } from '@/context/ServicesContext';
import { launchApp, type LaunchState } from '@/services/launch';
import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/errors/ErrorScreen';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Doto_900Black,
  ...Feather.font,
};

void SplashScreen.preventAutoHideAsync();

export interface AppProps {
  services: Services;
  /** Drawn over the screens, with the app's contexts. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ErrorBoundary FallbackComponent={ErrorScreen} onError={SplashScreen.hide}>
            <LaunchedApp>{children}</LaunchedApp>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Draws nothing, behind the splash screen, until storage and fonts have loaded. */
function LaunchedApp({ children }: { children: ReactNode }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);

  useEffect(() => {
    Promise.all([launchApp(services), loadFonts(FONTS)]).then(
      ([state]) => setLaunchState(state),
      showBoundary,
    );
  }, [services, showBoundary]);

  if (!launchState) return null;
  return (
    <AppProviders launchState={launchState}>
      <RootNavigator onReady={SplashScreen.hide}>{children}</RootNavigator>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
