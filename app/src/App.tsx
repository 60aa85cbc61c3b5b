import { StatusBar } from 'expo-status-bar';
import { Provider } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SWRConfig } from 'swr';
import { AccountEffects } from './account/AccountEffects';
import { createSwrConfig } from './api/create-swr-config';
import { createAppStore } from './create-app-store';
import { RootNavigator } from './navigation/RootNavigator';
import { PackEffects } from './offline/PackEffects';
import type { PlatformServices } from './platform/platform-services';
import { SyncEffects } from './saved-items/SyncEffects';
import { connectionAtom, servicesAtom, type AppStore } from './state/services';
import { StateView } from './ui/StateView';
import { ThemeContext, THEMES } from './ui/theme';
import { ToastHost } from './ui/Toast';
import { useAppFonts } from './ui/use-app-fonts';

type Startup = { state: 'loading' } | { state: 'failed' } | { state: 'ready'; store: AppStore };

function ReadyApp({ store }: { store: AppStore }): ReactNode {
  const swrConfig = useMemo(() => createSwrConfig(store), [store]);
  useEffect(
    () =>
      store.get(servicesAtom).connectivity.subscribe((state) => store.set(connectionAtom, state)),
    [store],
  );
  return (
    <Provider store={store}>
      <SWRConfig value={swrConfig}>
        <RootNavigator />
        <AccountEffects />
        <SyncEffects />
        <PackEffects />
        <ToastHost />
      </SWRConfig>
    </Provider>
  );
}

/** For a crash outside the screens, which have their own error boundaries. */
function CrashedApp({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <StateView
      icon={TriangleAlert}
      tone="warning"
      title="The app stopped working"
      message="Your notes, drafts and downloads are safe on this phone."
      action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
    />
  );
}

export function App({ services }: { services: PlatformServices }): ReactNode {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const areFontsReady = useAppFonts();
  const [startup, setStartup] = useState<Startup>({ state: 'loading' });

  const startApp = useCallback(() => {
    createAppStore(services).then(
      (store) => setStartup({ state: 'ready', store }),
      (error: unknown) => {
        console.error(error);
        setStartup({ state: 'failed' });
      },
    );
  }, [services]);
  useEffect(startApp, [startApp]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <StatusBar style="auto" />
          {areFontsReady && startup.state === 'ready' && (
            <ErrorBoundary FallbackComponent={CrashedApp}>
              <ReadyApp store={startup.store} />
            </ErrorBoundary>
          )}
          {startup.state === 'failed' && (
            <StateView
              icon={TriangleAlert}
              tone="warning"
              title="Couldn’t open your data"
              message="Nothing was deleted. Check that the phone has free space, then try again."
              action={{ label: 'Try again', onPress: startApp }}
            />
          )}
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
