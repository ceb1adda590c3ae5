import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './components/common/AppErrorBoundary';
import { MigrationGuard } from './components/common/MigrationGuard';
import { SnackbarHost } from './components/common/SnackbarHost';
import { SettingsProvider } from './components/settings/SettingsProvider';
import { PlatformContext } from './context/PlatformContext';
import { createI18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import type { PlatformServices } from './platform/PlatformServices';
import { resolveLanguage } from './services/settings/settings';
import { colors } from './theme';

/** Most reads are local: they work offline and change only through the app's own writes. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function App({ platform }: { platform: PlatformServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() =>
    createI18n(resolveLanguage('device', platform.locale.getLanguageCodes())),
  );

  // Deferred, because the observers below unsubscribe later and would start new collection timers.
  useEffect(() => () => void Promise.resolve().then(() => queryClient.clear()), [queryClient]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <AppErrorBoundary>
                <SnackbarHost>
                  <SettingsProvider>
                    <MigrationGuard>
                      <AppNavigator />
                    </MigrationGuard>
                  </SettingsProvider>
                </SnackbarHost>
              </AppErrorBoundary>
            </QueryClientProvider>
          </I18nextProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screenBackground },
});
