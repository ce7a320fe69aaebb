import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from './components/overlays/OverlayContext';
import type { Services } from './createServices';
import { CrashBoundary } from './errors/CrashBoundary';
import { FormatterProvider } from './locale/FormatterContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './theme/ThemeContext';

/** Offline, a request fails at once instead of waiting; no result outlives its last screen. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function Providers({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <CrashBoundary>
              <FormatterProvider>
                <OverlayProvider>{children}</OverlayProvider>
              </FormatterProvider>
            </CrashBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void services.restored.then(() => setIsRestored(true));
  }, [services]);

  // The splash screen stays until the first content is rendered.
  if (!isRestored) return null;
  return (
    <ServicesContext value={services}>
      <Providers>
        <StatusBar style="light" />
        <RootNavigator />
      </Providers>
    </ServicesContext>
  );
}
