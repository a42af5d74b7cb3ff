import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from '@/app/errors/CrashScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { DeviceContext, SessionContext } from '@/context/AppContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createHttpClient } from '@/services/api/httpClient';
import type { Device } from '@/services/device/device';
import { systemClock } from '@/services/device/systemClock';
import { SessionManager } from '@/services/session/sessionManager';

export function Root({ device, serverUrl }: { device: Device; serverUrl: string }) {
  // The session is outside the error boundary, so syncing continues after a screen crashes.
  const [sessionManager] = useState(
    () =>
      new SessionManager({
        ...device,
        serverUrl,
        clock: systemClock,
        createClient: createHttpClient,
      }),
  );
  useEffect(() => {
    void sessionManager.restoreSession();
    // Android can mount a new root in the same process, and two engines must not share a queue.
    return () => void sessionManager.stopServices();
  }, [sessionManager]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <DeviceContext value={device}>
          <SessionContext value={sessionManager}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </SessionContext>
        </DeviceContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
