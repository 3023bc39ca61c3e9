import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { createMember } from '../../../dev/seed/factories';

/** The console lists every test's members, so each name gets a unique suffix. */
export async function createUniqueMember(server, firstName: string, options = {}) {
  const name = `${firstName} ${randomUUID().slice(0, 5)}`;
  const profile = { displayName: name, ...options.profile };
  return { ...(await createMember(server, { ...options, profile })), name };
}

export function createAdmin(server) {
  return createUniqueMember(server, 'Robin', { role: 'admin' });
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Scrolls the virtualized queue until the card named `name` is rendered. */
export async function findCard(page: Page, name: string) {
  const card = page.getByRole('group', { name });
  await expect
    .poll(
      async () => {
        if (await card.isVisible()) return true;
        await page.mouse.move(160, 450);
        await page.mouse.wheel(0, 300);
        return false;
      },
      { intervals: [200] },
    )
    .toBe(true);
  await card.scrollIntoViewIfNeeded();
  return card;
}

export async function confirmSheet(page: Page, buttonName: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(sheet).toBeHidden();
}

export function pressButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name }).click();
}
