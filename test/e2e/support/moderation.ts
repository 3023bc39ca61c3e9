import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createMember } from '../../../dev/seed/factories';
import { scrollToItem } from './locators';

/** The console lists every test's members, so each name gets a unique suffix. */
export async function createUniqueMember(server, firstName: string, options = {}) {
  const name = `${firstName} ${randomUUID().slice(0, 5)}`;
  const profile = { displayName: name, ...options.profile };
  return { ...(await createMember(server, { ...options, profile })), name };
}

export function createAdmin(server) {
  return createUniqueMember(server, 'Robin', { role: 'admin' });
}

/** Scrolls the virtualized queue until the card named `name` is rendered. */
export async function findCard(page: Page, name: string) {
  const card = page.getByRole('group', { name });
  await scrollToItem(card);
  return card;
}
