import { screen } from '@testing-library/react-native';

import { enterText, pressControls, setUpApp } from '../support/appDriver';
import { createRequiredServices } from '../support/fakeServices';
import { ANA, MESSAGE_BODY, POST } from '../support/fixtures';
import { LISBON } from '../trips/fixtures';

// Jest cannot run the hook's dynamic import of the city list.
jest.mock('../../../app/hooks/cities/useCitySearch', () => ({
  useCitySearch: () => ({
    query: { data: {} },
    cities: [jest.requireActual('../trips/fixtures').LISBON],
  }),
}));

const MEMBER = { ...ANA, profile: { ...ANA.profile, photoKeys: [] } };

const services = createRequiredServices();
const { functions, firestore } = services.firebase;
const { openApp } = setUpApp(services);

beforeEach(() => {
  functions.handlers.startSession.mockReturnValue({ hasMedia: false, hasPush: false });
});

test.each([
  { controls: ['You'], absentText: 'Verification' },
  { controls: ['You', 'Edit profile'], absentText: 'Your photos' },
  { controls: ['You', 'Settings'], absentText: 'Notifications' },
  { controls: ['Wall', 'Write a post'], absentText: 'Photos' },
])('$controls omits $absentText', async ({ controls, absentText }) => {
  await openApp(MEMBER);

  await pressControls(...controls);

  expect(screen.queryByText(absentText)).not.toBeOnTheScreen();
});

test('profile setup submits without a photo step', async () => {
  await openApp({ ...ANA, status: 'pending', profile: null });

  await enterText('Name', 'Ana');
  await enterText('Day of birth', '1990-04-12');
  await pressControls('Woman', 'Continue', 'Choose your city');
  await enterText('Search for a city', 'Lisbon');
  await pressControls('Lisbon', 'Continue', 'Submit profile');

  expect(functions.handlers.saveProfile).toHaveBeenCalledWith(
    expect.objectContaining({ displayName: 'Ana', homeCityId: LISBON.id, photoKeys: [] }),
  );
});

test('a text post is published to the wall', async () => {
  const content = { category: 'question', text: 'Where can I hear fado?', imageKeys: [] };
  const post = { ...POST, ...content, id: 'fado', city: null };
  functions.handlers.createPost = jest.fn(() => ({ post, awardedPoints: 10 }));
  await openApp(MEMBER);
  await pressControls('Wall', 'Write a post');

  await enterText('Your post', post.text);
  await pressControls('Post');

  expect(functions.handlers.createPost).toHaveBeenCalledWith(expect.objectContaining(content));
  expect(screen.getByText(post.text)).toBeOnTheScreen();
});

describe('a conversation', () => {
  async function sendMessage(body) {
    await enterText('Message', body);
    await pressControls('Send');
  }

  beforeEach(async () => {
    await openApp(MEMBER);
    await pressControls('Chats', MESSAGE_BODY);
  });

  test('has no photo button', () => {
    expect(screen.queryByLabelText('Add a photo')).not.toBeOnTheScreen();
  });

  test('stores a text message', async () => {
    await sendMessage('Thursday works.');

    expect(Object.values(firestore.documents)).toContainEqual(
      expect.objectContaining({ senderId: ANA.id, body: 'Thursday works.' }),
    );
  });

  test('does not request the notification permission after a message', async () => {
    await sendMessage('Thursday works.');

    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
  });
});
