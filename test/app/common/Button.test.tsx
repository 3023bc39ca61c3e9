import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../../../app/components/Common/Button';
import { showToast } from '../../../app/services/toastService';

jest.mock('../../../app/services/toastService', () => ({ showToast: jest.fn() }));

async function pressButton(props) {
  const onPress = jest.fn();
  render(<Button label="Connect" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Connect' }));
  return onPress;
}

test('calls onPress when enabled', async () => {
  expect(await pressButton({})).toHaveBeenCalledTimes(1);
});

test.each([{ disabled: true }, { isBusy: true }, { disabledReason: "You're offline." }])(
  'does not call onPress with %j',
  async (props) => {
    expect(await pressButton(props)).not.toHaveBeenCalled();
  },
);

test('shows disabledReason in a toast when pressed', async () => {
  await pressButton({ disabledReason: 'Verify your ID first.' });

  expect(showToast).toHaveBeenLastCalledWith('Verify your ID first.');
});
