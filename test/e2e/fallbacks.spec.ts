import { randomUUID } from 'node:crypto';

import { createMember } from '../../dev/seed/factories';
import { checkScreen, test } from './support';
import { expectHeading } from './support/locators';
import { abortOperation } from './support/network';

const UNKNOWN_ID = randomUUID();

// Each row is [name, path, title, operation]. The tabs and the admin console have their own tests.
const SCREENS = [
  ['profile', `/member/${UNKNOWN_ID}`, 'Profile', 'getProfile'],
  ['my-trips', '/trips', 'My trips', 'listUpcomingTrips'],
  ['trip-editor', `/trip/${UNKNOWN_ID}`, 'Edit trip', 'listUpcomingTrips'],
  ['post-link', `/post/${UNKNOWN_ID}`, 'Post', 'getPost'],
  ['post-editor', `/compose/${UNKNOWN_ID}`, 'Edit post', 'getPost'],
  ['likers', `/likes/${UNKNOWN_ID}`, 'Likes', 'listLikers'],
  ['member-posts', `/posts-by/${UNKNOWN_ID}`, 'Posts', 'listMemberPosts'],
  ['saved-posts', '/saved', 'Saved posts', 'listSavedPosts'],
  ['activity', '/activity', 'Activity', 'listActivity'],
  ['points', '/points', 'Points', 'getPointTotals'],
  ['referral', '/referral', 'Referral', 'getReferralSummary'],
  ['blocked-members', '/blocked', 'Blocked users', 'listBlockedMembers'],
  ['feedback', '/feedback', 'Support', 'listOwnFeedback'],
  ['admin-member', `/admin/members/${UNKNOWN_ID}`, 'Member', 'getMember'],
] as const;

async function openAppWithFailingOperations({ server, openAppAs }) {
  const admin = await createMember(server, { role: 'admin' });
  const person = await openAppAs(admin.id, 'about:blank');
  for (const [, , , operation] of SCREENS) await abortOperation(person, operation);
  await person.page.goto('/about');
  await expectHeading(person.page, 'About');
  return person;
}

/** Navigates through the browser history, because `page.goto` would reload the whole app. */
async function openScreen(page, path, title) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expectHeading(page, title);
}

test('each screen says that its data failed to load', async ({ server, openAppAs }) => {
  const { page } = await openAppWithFailingOperations({ server, openAppAs });

  for (const [name, path, title] of SCREENS) {
    await test.step(name, async () => {
      await openScreen(page, path, title);
      await expectHeading(page, "That didn't load");
      await checkScreen(page, `${name}-error`);
    });
  }
});

test('each screen without cached data says that it is offline', async ({ server, openAppAs }) => {
  const { page, goOffline } = await openAppWithFailingOperations({ server, openAppAs });
  await goOffline();

  // Settings reads Firestore directly, so it has no operation to abort.
  for (const [name, path, title] of [...SCREENS, ['settings', '/settings', 'Settings']]) {
    await test.step(name, async () => {
      await openScreen(page, path, title);
      await expectHeading(page, "You're offline");
      await checkScreen(page, `${name}-offline`);
    });
  }
});
