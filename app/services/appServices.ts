import type { FirebaseClients } from './firebase/createFirebaseClients';
import type { MediaStore } from './MediaStore';
import type { Notifier } from './Notifier';
import type { PushService } from './PushService';

/** What an entry point hands to `createApp`. */
export interface AppServices {
  firebase: FirebaseClients;
  settings: {
    /** The URL of the `link` function, without a trailing slash. */
    linkBaseUrl: string;
    contactEmail: string;
  };
  media?: MediaStore;
  push?: PushService;
  notifier: Notifier;
}

let registeredServices: AppServices | undefined;

export function registerServices(services: AppServices): void {
  registeredServices = services;
}

export function getServices(): AppServices {
  if (!registeredServices) throw new Error('getServices() was called before createApp()');
  return registeredServices;
}
