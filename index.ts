import { registerRootComponent } from 'expo';

import { readReleaseSettings } from './app/config/releaseSettings';
import { createApp } from './app/createApp';
import { createFirebaseClients } from './app/services/firebase/createFirebaseClients';
import { createNotifeeNotifier } from './app/services/push/notifeeNotifier';

const { firebaseOptions, settings } = readReleaseSettings();

// `media` and `push` are added here once a provider is chosen: see docs/deploying.md.
registerRootComponent(
  createApp({
    firebase: createFirebaseClients(firebaseOptions),
    settings,
    notifier: createNotifeeNotifier(),
  }),
);
