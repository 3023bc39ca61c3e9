import { randomUUID } from 'node:crypto';

import { expect } from './support';
import { connectMembers } from './support/connections';
import { getButton, getSheet, selectTab } from './support/locators';
import { buildTrip, getCityId, getMatchCard, test } from './support/trips';
import { selectMyCities } from './support/wall';

const CITY_NAME = 'Turku';

const getPostCard = (page, name) => page.getByRole('article', { name: `Post by ${name}` });

function createCityPost(author) {
  return author.call('createPost', {
    postId: randomUUID(),
    category: 'tip',
    text: 'The ferry across the river is free.',
    imageKeys: [],
    cityId: getCityId(CITY_NAME),
  });
}

/** Loads the partner into the cached Discover and wall lists, then opens the conversation. */
async function visitPartner(page, partnerName) {
  await expect(getMatchCard(page, partnerName)).toBeVisible();
  await selectTab(page, 'Wall');
  await selectMyCities(page);
  await expect(getPostCard(page, partnerName)).toBeVisible();
  await selectTab(page, 'Connections');
  await getButton(page, `Message, ${partnerName}`).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEnabled();
}

async function expectPartnerHidden(page, ownName, partnerName) {
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeDisabled();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Wall');
  await expect(getPostCard(page, ownName)).toBeVisible();
  await expect(getPostCard(page, partnerName)).toBeHidden();
  await selectTab(page, 'Discover');
  await expect(page.getByText('No travelers match; widen your dates or filters.')).toBeVisible();
}

test('Blocking', async ({ createTraveler, openAppAs }) => {
  const aino = await createTraveler('Aino', [buildTrip(CITY_NAME)]);
  const bruno = await createTraveler('Bruno', [buildTrip(CITY_NAME)]);
  await Promise.all([createCityPost(aino), createCityPost(bruno), connectMembers(aino, bruno)]);
  const [blocker, blocked] = await Promise.all([openAppAs(aino.id), openAppAs(bruno.id)]);
  await Promise.all([visitPartner(blocker.page, 'Bruno'), visitPartner(blocked.page, 'Aino')]);

  await getButton(blocker.page, 'More options').click();
  await getButton(blocker.page, 'Block').click();
  await getButton(getSheet(blocker.page, 'Block this person?'), 'Block').click();

  await expectPartnerHidden(blocked.page, 'Bruno', 'Aino');
  await expectPartnerHidden(blocker.page, 'Aino', 'Bruno');
});
