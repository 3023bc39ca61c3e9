import { createMember } from '../../dev/seed/factories';
import { readUser } from '../functions/support/testServer';
import { checkScreen, expect, test } from './support';
import { chooseCity, expectHeading, getTextbox, pressButton } from './support/locators';
import { LONG_NAME } from './support/members';
import { advanceToAboutStep, createImage, fillBasics, pickImages } from './support/signUpSteps';

let newcomer;

test.beforeEach(async ({ server }) => {
  newcomer = await createMember(server, { profile: null });
});

async function openHomeCityPicker(page) {
  await fillBasics(page, 'Maya');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Home city, Choose your city');
}

test('the first step explains each missing or refused value', async ({ openAppAs }) => {
  const { page } = await openAppAs(newcomer.id);
  await getTextbox(page, 'Day of birth').fill(`1.1.${new Date().getFullYear() - 16}`);

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText([
    'Please fill this in.',
    'You need to be 18 or older to join Wayfellow.',
    'Choose a gender option.',
  ]);
  await checkScreen(page, 'setup-basics-errors');
});

test('a birth date is typed without leaving the keypad', async ({ openAppAs }) => {
  const { page } = await openAppAs(newcomer.id);
  await getTextbox(page, 'Day of birth').click();

  await page.keyboard.type('1241995');

  await expect(page.getByText('12 Apr 1995. Others see only your age')).toBeVisible();
  await checkScreen(page, 'setup-basics');
});

test('every field of the draft survives a restart and is saved', async ({ server, openAppAs }) => {
  const { page } = await openAppAs(newcomer.id);
  await openHomeCityPicker(page);
  await chooseCity(page, 'Leipzig');
  await page.getByRole('switch', { name: "I'm happy to meet visitors" }).click();
  await checkScreen(page, 'setup-home');
  await pressButton(page, 'Continue');
  await getTextbox(page, 'Bio').fill('Slow traveler, early riser.');
  await pressButton(page, 'Languages, Choose languages');
  await page.getByRole('checkbox', { name: 'English' }).click();
  await checkScreen(page, 'language-picker');
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: 'Hiking' }).click();
  await page.getByRole('checkbox', { name: 'Solo' }).click();
  await pressButton(page, 'Add a city');
  await chooseCity(page, 'Lisbon');
  await checkScreen(page, 'setup-about');
  await pressButton(page, 'Continue');
  await pickImages(page, [createImage().jpeg()]);
  await expect(page.getByText('Main', { exact: true })).toBeVisible();

  await page.reload();
  await expectHeading(page, 'Your photos');
  await checkScreen(page, 'setup-photos');
  await pressButton(page, 'Submit profile');

  await expectHeading(page, 'Your profile is in review');
  expect((await readUser(server, newcomer)).profile).toMatchObject({
    displayName: 'Maya',
    birthDate: '1995-04-12',
    gender: 'female',
    homeCity: { name: 'Leipzig' },
    openToLocals: true,
    bio: 'Slow traveler, early riser.',
    languages: ['en'],
    interests: ['hiking'],
    travelStyle: ['solo'],
    travelCities: [{ name: 'Lisbon' }],
    photoKeys: [expect.any(String)],
  });
});

test('"Use my location" suggests the nearest city', async ({ openAppAs }) => {
  const geolocation = { latitude: 38.7139, longitude: -9.1394 };
  const { page } = await openAppAs(newcomer.id, '/', { geolocation });
  await openHomeCityPicker(page);

  await pressButton(page, 'Use my location');
  const suggestion = page.getByRole('button', { name: 'Lisbon' });
  await expect(suggestion).toBeVisible();
  await checkScreen(page, 'city-picker');
  await suggestion.click();

  await expect(page.getByRole('button', { name: 'Home city, Lisbon, Portugal' })).toBeVisible();
});

test('with location denied, the city is typed instead', async ({ openAppAs }) => {
  const { page } = await openAppAs(newcomer.id);
  await openHomeCityPicker(page);

  await pressButton(page, 'Use my location');
  await expect(page.getByRole('note')).toContainText('Location is off');
  await checkScreen(page, 'setup-location-denied');
  await chooseCity(page, 'Lisbon');

  await expect(page.getByRole('button', { name: 'Home city, Lisbon, Portugal' })).toBeVisible();
});

test('there is no photo step when the server has no media store', async ({ openAppAs }) => {
  const { page } = await openAppAs(newcomer.id, 'about:blank');
  const result = { hasMedia: false, hasPush: false };
  // During setup, `startSession` is the only operation that the app calls.
  await page.route('**/member', (route) => route.fulfill({ json: { result } }));
  await page.goto('/');

  await advanceToAboutStep(page, 'Maya');

  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit profile' })).toBeVisible();
});

test('a profile that is filled in offline is submitted after reconnecting', async ({
  openAppAs,
}) => {
  const { page, goOffline, goOnline } = await openAppAs(newcomer.id);
  await advanceToAboutStep(page, LONG_NAME);
  await goOffline();
  await pressButton(page, 'Continue');
  await pickImages(page, [createImage().jpeg()]);
  await expect(page.getByText('Waiting')).toBeVisible();
  await checkScreen(page, 'setup-offline');

  await goOnline();
  await expect(page.getByText('Main', { exact: true })).toBeVisible();
  await pressButton(page, 'Submit profile');

  await expectHeading(page, 'Your profile is in review');
});
