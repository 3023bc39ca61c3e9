/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real Google services. */
export const PROJECT_ID = 'demo-wayfellow';

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators accept any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const CONTACT_EMAIL = 'hello@wayfellow.test';

export const PUSH_TOKEN_STORAGE_KEY = 'dev.pushToken';

export const SEEDED_EMAIL_SUFFIX = '@wayfellow.test';
