import { expect, test } from 'vitest';

import { parseLink } from '../../domain/links';

test.each([
  'post/a1',
  'wayfellow://post/a1',
  'https://links.example.test/link/post/a1/?utm_source=chat',
  'exp://127.0.0.1:8081/--/post/a1',
])('parseLink reads the target of %s', (url) => {
  expect(parseLink(url)).toEqual({ kind: 'post', id: 'a1' });
});

test.each(['wayfellow://', 'wayfellow://post/', 'wayfellow://repost/a1', 'wayfellow://post/a%2Fb'])(
  'parseLink finds no target in %s',
  (url) => {
    expect(parseLink(url)).toBeNull();
  },
);
