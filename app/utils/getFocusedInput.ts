import { TextInput, type HostInstance } from 'react-native';

/** React Native's typings omit the null result. Browsers do not implement this call. */
export function getFocusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}
