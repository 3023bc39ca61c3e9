import '../../../app/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Segments } from '../../../app/components/Common/Segments';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const OPTIONS = [
  { value: 'incoming', label: 'Incoming', count: 2 },
  { value: 'outgoing', label: 'Outgoing' },
];

test('includes the count in the accessible name', () => {
  render(<Segments options={OPTIONS} value="incoming" onChange={jest.fn()} />);

  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Incoming, 2');
});

test('calls onChange with the value of the pressed segment', () => {
  const onChange = jest.fn();
  render(<Segments options={OPTIONS} value="incoming" onChange={onChange} />);

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Outgoing' }));

  expect(onChange).toHaveBeenCalledWith('outgoing');
});
