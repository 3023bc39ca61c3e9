import '../../../app/locales/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { TextField } from '../../../app/components/Common/TextField';

function BioField() {
  const [bio, setBio] = useState('');
  return <TextField label="Bio" limit={10} value={bio} onChangeText={setBio} />;
}

test('counts UTF-16 code units', () => {
  render(<TextField label="Bio" limit={10} value="👩‍👩‍👧" />);

  expect(screen.getByText('8/10')).toBeOnTheScreen();
});

test('does not count the surrounding whitespace that the schemas trim', () => {
  render(<TextField label="Bio" limit={10} value=" 0123456789 " />);

  expect(screen.getByText('10/10')).toBeOnTheScreen();
});

test('reports the excess over the limit', () => {
  render(<TextField label="Bio" limit={10} value="Slow traveler" />);

  expect(screen.getByText('3 too many · 13/10')).toBeOnTheScreen();
});

test('keeps text that is typed beyond the limit', async () => {
  render(<BioField />);

  await userEvent.type(screen.getByLabelText('Bio'), 'Slow traveler');

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Slow traveler');
});
