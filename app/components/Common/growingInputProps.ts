import type { TextInputProps } from 'react-native';

/** A native multiline TextInput grows with its content. */
export const growingInputProps: TextInputProps = { multiline: true };
