import { render, screen, userEvent } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { CameraPermissionSheet } from '../../../app/components/Verification/CameraPermissionSheet';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test('leads to the system settings on a phone', async () => {
  render(<CameraPermissionSheet isOpen onClose={jest.fn()} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});
