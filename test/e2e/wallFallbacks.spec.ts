import { randomUUID } from 'node:crypto';

import { createMember } from '../../dev/seed/factories';
import { checkScreen, expect, test } from './support';
import { interceptOperation } from './support/wall';

const SCREENS = [
  { name: 'activity', path: '/activity', operation: 'listActivity' },
  { name: 'points', path: '/points', operation: 'getPointTotals' },
  { name: 'saved-posts', path: '/saved', operation: 'listSavedPosts' },
  { name: 'post-link', path: `/post/${randomUUID()}`, operation: 'getPost' },
] as const;

for (const { name, path, operation } of SCREENS) {
  test(`${name} says why it has nothing to show`, async ({ server, openAppAs }) => {
    const member = await createMember(server);
    const person = await openAppAs(member.id, 'about:blank');
    const { page } = person;
    await interceptOperation(person, operation, (route) => route.abort());

    await page.goto(path);
    await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
    await checkScreen(page, `${name}-error`);

    await person.goOffline();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
    await checkScreen(page, `${name}-offline`);
  });
}
