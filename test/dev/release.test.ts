import { expect, test } from 'vitest';

import functionsPackage from '../../functions/package.json';
import rootPackage from '../../package.json';
import { findDevLeaks } from '../../scripts/release/findDevLeaks';

const EMPTY_BUNDLE = Buffer.from('');

test.each(['dev/ports.ts', 'test/app/setup.ts'])('a bundle that includes %s fails', (path) => {
  expect(findDevLeaks(EMPTY_BUNDLE, [{ path, content: '' }])).toEqual([`includes ${path}`]);
});

test.each(['mia@wayfellow.test', 'demo-wayfellow', 'http://127.0.0.1:9099', 'localhost:8080'])(
  'a bundle that contains the string %s fails',
  (text) => {
    expect(findDevLeaks(Buffer.from(`var a="${text}"`), [])).toHaveLength(1);
  },
);

test('shipped source that connects to an emulator fails', () => {
  const source = { path: 'app/createApp.tsx', content: 'connectAuthEmulator(auth, url)' };

  expect(findDevLeaks(EMPTY_BUNDLE, [source])).toEqual([
    'includes "connectAuthEmulator" from app/createApp.tsx',
  ]);
});

test('a library that mentions localhost passes', () => {
  const source = { path: 'node_modules/library/dev/url.js', content: 'http://localhost:8081' };

  expect(findDevLeaks(Buffer.from(source.content), [source])).toEqual([]);
});

test('the deployed functions install the versions that the tests ran on', () => {
  expect(rootPackage.dependencies).toMatchObject(functionsPackage.dependencies);
});
