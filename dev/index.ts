import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../app/createApp';
import { withDevTools } from './components/withDevTools';
import { CONTACT_EMAIL, PROJECT_ID } from './project';
import { bannerNotifier } from './services/bannerNotifier';
import { createDevMediaStore } from './services/createDevMediaStore';
import { createEmulatorClients } from './services/createEmulatorClients';
import { createDevPushService } from './services/devPushService';
import { getStackUrl } from './services/stack';

const firebase = createEmulatorClients();

const App = createApp({
  firebase,
  settings: {
    linkBaseUrl: `${getStackUrl('functions')}/${PROJECT_ID}/${firebase.functions.region}/link`,
    contactEmail: CONTACT_EMAIL,
  },
  media: createDevMediaStore(firebase.auth),
  push: createDevPushService(getStackUrl('devServer')),
  notifier: bannerNotifier,
});

registerRootComponent(withDevTools(App, firebase.auth));
