import './locales/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppColumn } from './components/Common/AppColumn';
import { ErrorBoundary } from './components/Common/ErrorBoundary';
import { ToastHost } from './components/Common/ToastHost';
import { startTokenReleaseRetries } from './controllers/push/pushController';
import { startLinkTracking } from './controllers/session/linkController';
import { startNetworkMonitor } from './controllers/session/networkController';
import { startSessionTracking } from './controllers/session/sessionController';
import { RootNavigator } from './navigation/RootNavigator';
import { registerServices, type AppServices } from './services/appServices';
import { queryClient } from './services/query/queryClient';

/** Starts the app on the given services and returns its root component. Call it once. */
export function createApp(services: AppServices): ComponentType {
  registerServices(services);
  startNetworkMonitor();
  startSessionTracking();
  startTokenReleaseRetries();
  void startLinkTracking();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <AppColumn>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </AppColumn>
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
