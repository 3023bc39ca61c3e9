import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);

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
