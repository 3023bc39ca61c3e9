/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real Google services. */
export const PROJECT_ID = 'demo-wayfellow';

export const LOOPBACK_HOST = '127.0.0.1';
