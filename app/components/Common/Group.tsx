import { Platform, View, type ViewProps } from 'react-native';

/** A labeled container whose children a screen reader visits one by one. */
export function Group({ 'aria-label': label, ...viewProps }: ViewProps) {
  // TalkBack reads a container's label instead of the text inside it.
  return <View {...viewProps} aria-label={Platform.OS === 'android' ? undefined : label} />;
}
