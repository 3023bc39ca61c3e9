import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps) {
  // VoiceOver and TalkBack do not announce the `alert` role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={15} color="danger" />
      <AppText role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
});
