import { NavigationContainerRefContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { KitProvider } from '@/components/KitProvider';
import { CrashBoundary } from '@/features/diagnostics/components/CrashBoundary';
import { useDiagnostics } from '@/features/diagnostics/hooks/useDiagnostics';
import { queryClient } from '@/services/cache';
import { navigationRef } from '@/services/routes';
import { useAppFonts } from '@/theme/useAppFonts';

import { Navigation } from './Navigation';
import { returnHome, start } from './start';

void SplashScreen.preventAutoHideAsync();

function useStarted(): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    // If storage cannot be read, Sign in is still a better place than the splash screen.
    const running = start().finally(() => setStarted(true));
    return () => void running.then((stop) => stop());
  }, []);
  return started;
}

export function App() {
  const ready = [useAppFonts(), useStarted()].every(Boolean);
  useDiagnostics(ready);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      {/* Sheets are drawn outside the navigator, and `useNavigation` must work there too. */}
      <NavigationContainerRefContext value={navigationRef as never}>
        <CrashBoundary onReset={returnHome}>
          <KitProvider>
            <Navigation />
          </KitProvider>
        </CrashBoundary>
      </NavigationContainerRefContext>
    </QueryClientProvider>
  );
}
