import '../../../app/locales/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Sheet } from '../../../app/components/Common/Sheet';
import { useLinkStore } from '../../../app/stores/linkStore';

const INPUT_HEIGHT = 100;

async function openSheet({ isKeyboardVisible, inputTop = 0 }) {
  const input = {
    blur: jest.fn(),
    focus: jest.fn(),
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  render(
    <Sheet isOpen title="Add a note" onClose={jest.fn()}>
      <TextInput autoFocus />
    </Sheet>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return input;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('refocuses an input that has no keyboard, on Android only', async () => {
  const input = await openSheet({ isKeyboardVisible: false });

  expect(input.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  { inputTop: 50, viewportHeight: 200, expectedOffsets: [] },
  { inputTop: 300, viewportHeight: 200, expectedOffsets: [232] },
  { inputTop: 300, viewportHeight: 80, expectedOffsets: [300] },
])(
  'an input at $inputTop in a viewport of $viewportHeight scrolls to $expectedOffsets',
  async ({ inputTop, viewportHeight, expectedOffsets }) => {
    await openSheet({ isKeyboardVisible: true, inputTop });
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

    expect(scrollView.instance.scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(expectedOffsets);
  },
);

test('an incoming link closes an open sheet', () => {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Filters" onClose={onClose} />);

  useLinkStore.setState({ pendingTarget: { kind: 'chat', id: 'ben' } });

  expect(onClose).toHaveBeenCalledTimes(1);
});
