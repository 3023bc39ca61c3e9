import { render, screen } from '@testing-library/react-native';

import { ComposeToolbar } from '../../../app/components/Compose/ComposeToolbar';
import '../../../app/locales/i18n';
import { registerServices } from '../../../app/services/appServices';

test('the composer offers photos with a media store', async () => {
  registerServices({ media: {} });

  render(<ComposeToolbar photoCount={0} />);

  expect(await screen.findByRole('button', { name: 'Add photos' })).toBeOnTheScreen();
});

test('the composer has no photo control without a media store', async () => {
  registerServices({});

  render(<ComposeToolbar photoCount={0} />);
  await screen.findByRole('button', { name: 'Discard draft' });

  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});
