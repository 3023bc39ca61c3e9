import { readdirSync } from 'node:fs';
import path from 'node:path';

import { screen, within } from '@testing-library/react-native';

import { flushUpdates, pressControls, setUpApp } from '../support/appDriver';
import { createAllServices } from '../support/fakeServices';
import { ANA, BEN, MESSAGE_BODY, POST } from '../support/fixtures';

const SCREEN_DIRECTORY = path.resolve('app/screens');
const ADMIN = { ...ANA, role: 'admin' };

/** `controls` lead from the first screen to `name`, which must then show `text`. */
const SCREENS = [
  { name: 'Welcome', account: null, text: 'Continue with email' },
  {
    name: 'ProfileSetup',
    account: { ...ANA, status: 'pending', profile: null },
    text: 'Step 1 of 4',
  },
  {
    name: 'AccountStatus',
    account: { ...ANA, status: 'pending' },
    text: 'Your profile is in review',
  },
  { name: 'Discover', text: '11 days together' },
  { name: 'Profile', controls: ['11 days together'], text: BEN.bio },
  { name: 'MemberPosts', controls: ['11 days together', 'See all'], text: POST.text },
  { name: 'Connections', controls: ['Connections'], text: 'Shall we hike together?' },
  { name: 'Chats', controls: ['Chats'], text: MESSAGE_BODY },
  { name: 'Conversation', controls: ['Chats', MESSAGE_BODY], text: MESSAGE_BODY },
  { name: 'Wall', controls: ['Wall'], text: POST.text },
  { name: 'Compose', controls: ['Wall', 'Write a post'], text: 'Photos' },
  { name: 'Post', controls: ['Wall', '1 comment'], text: 'Or walk up instead.' },
  { name: 'Likers', controls: ['Wall', '1 like'], text: 'Cleo' },
  { name: 'Activity', controls: ['Wall', 'Activity'], text: 'Thanks for the tip!' },
  { name: 'SavedPosts', controls: ['Wall', 'Saved posts'], text: POST.text },
  { name: 'You', controls: ['You'], text: '1,250 earned so far' },
  { name: 'EditProfile', controls: ['You', 'Edit profile'], text: 'Your photos' },
  { name: 'MyTrips', controls: ['You', 'My trips'], text: 'in 9 days' },
  { name: 'TripEditor', controls: ['You', 'My trips', 'in 9 days'], text: 'Lisbon, Portugal' },
  { name: 'Points', controls: ['You', 'Points'], text: '1,250' },
  { name: 'Referral', controls: ['You', 'Referral'], text: ANA.referralCode },
  { name: 'Verification', controls: ['You', 'Verification'], text: 'Submit for review' },
  { name: 'Settings', controls: ['You', 'Settings'], text: 'Comments and replies' },
  { name: 'BlockedMembers', controls: ['You', 'Settings', /^Blocked/], text: 'Cleo' },
  { name: 'Feedback', controls: ['You', 'Settings', 'Feedback and support'], text: 'Good idea!' },
  { name: 'DeleteAccount', controls: ['You', 'Settings', 'Delete account'], text: 'What stays' },
  { name: 'About', controls: ['You', 'Settings', 'About'], text: 'support@example.test' },
  { name: 'Guidelines', controls: ['You', 'Settings', 'About', 'Guidelines'], text: 'Meet safely' },
  { name: 'Privacy', controls: ['You', 'Settings', 'About', 'Privacy'], text: 'What we store' },
  { name: 'Admin', account: ADMIN, controls: ['You', 'Admin'], text: 'dara@example.test' },
  {
    name: 'AdminMember',
    account: ADMIN,
    controls: ['You', 'Admin', 'dara@example.test'],
    text: 'Cleo',
  },
];

const services = createAllServices();
const { startApp, openApp } = setUpApp(services);

function getScreen(name) {
  const screenModule = jest.requireActual(path.join(SCREEN_DIRECTORY, `${name}Screen`));
  return screen.UNSAFE_getByType(screenModule[`${name}Screen`]);
}

function findNativeViews(predicate) {
  return screen.root.findAll((view) => typeof view.type === 'string' && predicate(view));
}

/** A browser displays these strings. A phone reports an error. */
function listStringsOutsideText() {
  return findNativeViews(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

/** Only View, Text and TextInput translate `aria-label` for the native side. */
function listIgnoredLabels() {
  return findNativeViews(({ type }) => !['View', 'Text', 'TextInput', 'Modal'].includes(type))
    .map(({ props }) => props['aria-label'])
    .filter(Boolean);
}

test('every file in app/screens has a test', () => {
  const names = ['Launch', ...SCREENS.map(({ name }) => name)];

  expect(names.map((name) => `${name}Screen.tsx`).sort()).toEqual(
    readdirSync(SCREEN_DIRECTORY).sort(),
  );
});

test('LaunchScreen renders until the account has loaded', async () => {
  await startApp();

  expect(within(getScreen('Launch')).getByLabelText(/^Loading/)).toBeOnTheScreen();
  await flushUpdates();
});

test.each(SCREENS)('$name renders its content', async ({ name, account, controls = [], text }) => {
  await openApp(account);

  await pressControls(...controls);

  expect(within(getScreen(name)).getByText(text)).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
  expect(listIgnoredLabels()).toEqual([]);
});

describe('a screen that throws while rendering', () => {
  let consoleError;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  test('has a button that returns to the previous screen', async () => {
    services.firebase.functions.handlers.getProfile.mockReturnValue({ ...BEN, trips: null });
    await openApp();

    await pressControls('11 days together', 'Start again');

    expect(within(getScreen('Discover')).getByText('11 days together')).toBeOnTheScreen();
  });

  test('leaves the other tabs usable', async () => {
    const malformedPage = { items: [{ ...POST, category: 'unknown' }], nextCursor: null };
    services.firebase.functions.handlers.listPosts.mockReturnValue(malformedPage);
    await openApp();
    await pressControls('Wall');
    expect(screen.getByText('We took a wrong turn')).toBeOnTheScreen();

    await pressControls('Chats');

    expect(screen.getByText(MESSAGE_BODY)).toBeOnTheScreen();
  });
});
