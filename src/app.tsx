import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogOutlet } from '@/components/ui/dialog-outlet';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ErrorState } from '@/components/ui/list-states';
import { ToastOutlet } from '@/components/ui/toast-outlet';
import { navigationTheme, paperTheme } from '@/constants/library-themes';
import { queryClient } from '@/lib/api/query-client';
import { navigationRef } from '@/lib/navigation';
import { startApp } from '@/lib/startup';
import { createLinking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Platform } from '@/platform/types';

const FONTS = { Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold };

function useStartup(platform: Platform): boolean {
  const [hasStarted, setHasStarted] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    const startup = startApp(platform);
    void startup.then(() => setHasStarted(true));
    return () => void startup.then((stopApp) => stopApp());
  }, [platform]);

  return hasStarted && (areFontsLoaded || fontError !== null);
}

export function App({ platform }: { platform: Platform }): ReactNode {
  const [linking] = useState(() => createLinking(platform));
  // The splash screen stays until the first view is rendered.
  if (!useStartup(platform)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <DialogOutlet>
              <ErrorBoundary
                renderFallback={(retry) => <ErrorState error={null} onRetry={retry} />}
              >
                <NavigationContainer
                  ref={navigationRef}
                  theme={navigationTheme}
                  linking={linking}
                  documentTitle={{ enabled: false }}
                >
                  <RootNavigator />
                </NavigationContainer>
              </ErrorBoundary>
              <ToastOutlet />
            </DialogOutlet>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
