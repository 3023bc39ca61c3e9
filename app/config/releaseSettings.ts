import { z } from 'zod';

import { parseEnvironment } from '../../domain/schemas/environment';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string(),
  EXPO_PUBLIC_LINK_BASE_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email(),
});

export function readReleaseSettings() {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const environment = parseEnvironment(environmentSchema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_LINK_BASE_URL: process.env.EXPO_PUBLIC_LINK_BASE_URL,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  });

  return {
    firebaseOptions: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    settings: {
      linkBaseUrl: environment.EXPO_PUBLIC_LINK_BASE_URL.replace(/\/$/, ''),
      contactEmail: environment.EXPO_PUBLIC_CONTACT_EMAIL,
    },
  };
}
