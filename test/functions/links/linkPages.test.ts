import { once } from 'node:events';

import express from 'express';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { handleLinkRequest } from '../../../functions/src/links/handleLinkRequest';
import { html } from '../../../functions/src/links/html';

const settings = {
  appLinkBase: 'wayfellow://',
  playStoreUrl: 'https://play.example.test/?id=app&hl=en',
  contactEmail: 'support@example.test',
};
let httpServer;

beforeAll(async () => {
  const app = express().use((request, response) => handleLinkRequest(settings, request, response));
  httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});

afterAll(() => httpServer.close());

async function fetchPage(path) {
  const response = await fetch(`http://127.0.0.1:${httpServer.address().port}${path}`);
  return { status: response.status, markup: await response.text() };
}

test('a post page links to the post in the app', async () => {
  expect((await fetchPage('/post/a1')).markup).toContain('href="wayfellow://post/a1"');
});

test('a page offers only the stores that are configured', async () => {
  const { markup } = await fetchPage('/post/a1');

  expect(markup).toContain('href="https://play.example.test/?id=app&amp;hl=en"');
  expect(markup).not.toContain('App Store');
});

test('an invitation page shows the canonical code', async () => {
  const { markup } = await fetchPage('/join/wayabc234');

  expect(markup).toContain('<code>WAY-ABC234</code>');
  expect(markup).toContain('href="wayfellow://join/WAY-ABC234"');
});

test.each(['/guidelines', '/privacy', '/deletion'])(
  '%s names the contact address',
  async (path) => {
    expect(await fetchPage(path)).toEqual({
      status: 200,
      markup: expect.stringContaining('support@example.test'),
    });
  },
);

test.each(['/', '/post/', '/post/%22%3E%3Cimg%3E', '/join/nope', '/member/a1'])(
  '%s is not found',
  async (path) => {
    expect((await fetchPage(path)).status).toBe(404);
  },
);

test('the html tag escapes interpolated strings', () => {
  expect(html`<p>${'<b>"&'}</p>`.markup).toBe('<p>&lt;b&gt;&quot;&amp;</p>');
});
