import '../../../app/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LinkedText } from '../../../app/components/Common/LinkedText';

test.each([
  ['https://example.com/tram', 'https://example.com/tram'],
  ['http://example.com', 'http://example.com'],
  ['example.com/tram', 'https://example.com/tram'],
])('opens %s as %s', (text, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<LinkedText text={`See ${text}.`} />);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'ftp://example.com',
  'tel:+351210000000',
  'hanna@example.com',
])('does not link %s', (text) => {
  render(<LinkedText text={text} />);

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('renders markup as text', () => {
  render(<LinkedText text="<b>Tram</b> 28" />);

  expect(screen.getByText('<b>Tram</b> 28')).toBeOnTheScreen();
});
