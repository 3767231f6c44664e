import './theme/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useLibrary } from './hooks/useLibrary';
import { Library } from './Library';
import { PlatformContext } from './platform/PlatformContext';
import type { AppPlatform } from './platform/types';
import { FailureScreen } from './screens/launch/FailureScreen';
import type { ServiceContext } from './services/context';
import { ThemeProvider } from './theme/ThemeProvider';
import { useAppFonts } from './theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  platform: AppPlatform;
  /** Called once the library is open. */
  onReady?: (context: ServiceContext) => void;
}

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen title="Something went wrong" error={error} onRetry={resetErrorBoundary} />;
}

function Launcher({ platform, onReady }: AppProps): ReactNode {
  const areFontsLoaded = useAppFonts();
  const library = useLibrary(platform);
  const isLaunching = !areFontsLoaded || library.status === 'opening';
  const context = library.status === 'open' ? library.context : null;

  useEffect(() => {
    if (!isLaunching) SplashScreen.hide();
  }, [isLaunching]);
  useEffect(() => {
    if (context) onReady?.(context);
  }, [context, onReady]);

  if (isLaunching) return null;
  if (library.status === 'failed') {
    return (
      <FailureScreen
        title="Could not open your records"
        error={library.error}
        onRetry={library.retry}
      />
    );
  }
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Library context={library.context} />
    </ErrorBoundary>
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={props.platform}>
          <ThemeProvider>
            <Launcher {...props} />
          </ThemeProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
