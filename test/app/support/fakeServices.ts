import { createFakeFirebase } from './fakeFirebase';

/** The services of a release that has no media store and no push service. */
export function createRequiredServices() {
  return {
    firebase: createFakeFirebase(),
    settings: { linkBaseUrl: 'https://example.test/link', contactEmail: 'support@example.test' },
    notifier: {
      getPermission: async () => 'undetermined',
      requestPermission: jest.fn(async () => true),
      show: async () => undefined,
      onOpen: () => () => undefined,
    },
  };
}

export function createAllServices() {
  const getUrl = async (key) => `https://example.test/media/${key}`;
  return {
    ...createRequiredServices(),
    media: { put: jest.fn((_file, key) => getUrl(key)), get: getUrl, remove: jest.fn() },
    push: { register: async () => 'device-token', onReceive: () => () => undefined },
  };
}
