import { screen } from '@testing-library/react-native';

import { PostCityField } from '../../../app/components/Compose/PostCityField';
import { MatchReasonText } from '../../../app/components/Discover/MatchReasonText';
import { enterText, pressControls, setUpApp } from '../support/appDriver';
import { createRequiredServices } from '../support/fakeServices';
import { ANA } from '../support/fixtures';

// These two mocks record the renders of the composer and of a match card.
jest.mock('../../../app/components/Compose/PostCityField', () => ({
  PostCityField: jest.fn(() => null),
}));
jest.mock('../../../app/components/Discover/MatchReasonText', () => ({
  MatchReasonText: jest.fn(() => null),
}));

const services = createRequiredServices();
const { functions } = services.firebase;
const { openApp } = setUpApp(services);

test('a keystroke updates the counter without rendering the composer', async () => {
  await openApp(ANA);
  await pressControls('Wall', 'Write a post');
  await enterText('Your post', 'Fad');
  jest.mocked(PostCityField).mockClear();

  await enterText('Your post', 'Fado');

  expect(screen.getByText(/^4\D+2,?000$/)).toBeOnTheScreen();
  expect(PostCityField).not.toHaveBeenCalled();
});

test('a refetch with the same matches renders no card', async () => {
  await openApp(ANA);
  expect(MatchReasonText).toHaveBeenCalled();
  jest.mocked(MatchReasonText).mockClear();
  functions.handlers.searchMatches.mockClear();

  await pressControls('Wall', 'Discover');

  expect(functions.handlers.searchMatches).toHaveBeenCalled();
  expect(MatchReasonText).not.toHaveBeenCalled();
});
