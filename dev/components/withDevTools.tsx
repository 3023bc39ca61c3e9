import type { Auth } from 'firebase/auth';
import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DevMenu } from './DevMenu';
import { NotificationBanner } from './NotificationBanner';

/** Draws the dev menu and the notification banner over the unchanged app. */
export function withDevTools(App: ComponentType, auth: Auth): ComponentType {
  return function AppWithDevTools() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App />
        <DevMenu auth={auth} />
        <NotificationBanner />
      </SafeAreaProvider>
    );
  };
}
