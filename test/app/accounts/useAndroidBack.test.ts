import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from '../../../app/hooks/profileForm/useAndroidBack';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

let addEventListener;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  addEventListener = jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => jest.restoreAllMocks());

test('the back button calls onBack instead of the default action', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(onBack));
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('without onBack, the back button keeps its default action', () => {
  renderHook(() => useAndroidBack(undefined));

  expect(addEventListener).not.toHaveBeenCalled();
});
