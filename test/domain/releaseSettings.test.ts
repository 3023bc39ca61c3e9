import { afterEach, describe, expect, test, vi } from 'vitest';

import { readReleaseSettings } from '../../app/config/releaseSettings';
import { createReleaseDependencies } from '../../functions/src/releaseDependencies';

describe('functions settings', () => {
  const variables = {
    HASH_KEY: 'k'.repeat(32),
    SMTP_USER: 'user',
    SMTP_PASSWORD: 'password',
    SMTP_HOST: 'smtp.example.test',
    SMTP_PORT: '587',
    MAIL_SENDER: 'hello@example.test',
    CONTACT_EMAIL: 'support@example.test',
  };

  test.each(Object.keys(variables))('a missing %s is named', (name) => {
    expect(() => createReleaseDependencies({ ...variables, [name]: '' })).toThrow(
      `${name} is missing`,
    );
  });

  test('a short hash key is refused', () => {
    expect(() => createReleaseDependencies({ ...variables, HASH_KEY: 'short' })).toThrow(
      'HASH_KEY is invalid',
    );
  });

  test('empty optional settings take their defaults', () => {
    const { settings } = createReleaseDependencies({ ...variables, APP_LINK_BASE: '' });

    expect(settings).toMatchObject({ appLinkBase: 'wayfellow://', mailsPerHourPerIp: 30 });
  });
});

describe('app settings', () => {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_LINK_BASE_URL: 'https://links.example.test/',
    EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.test',
  };

  function stubVariables(overrides = {}) {
    for (const [name, value] of Object.entries({ ...variables, ...overrides }))
      vi.stubEnv(name, value);
  }

  afterEach(() => vi.unstubAllEnvs());

  test.each(Object.keys(variables))('a missing %s is named', (name) => {
    stubVariables({ [name]: undefined });

    expect(readReleaseSettings).toThrow(`${name} is missing`);
  });

  test('the trailing slash of the link URL is removed', () => {
    stubVariables();

    expect(readReleaseSettings().settings.linkBaseUrl).toBe('https://links.example.test');
  });
});
