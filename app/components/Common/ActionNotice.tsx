import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

type ActionNoticeProps = { message: string; actionLabel: string; onPress: () => void };

/** A one-row notice about a state, with the action that ends it. */
export function ActionNotice({ message, actionLabel, onPress }: ActionNoticeProps) {
  return (
    <View role="note" style={styles.notice}>
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={actionLabel}
        variant="plain"
        tone="info"
        size="compact"
        onPress={onPress}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.infoWash,
  },
  message: { flex: 1, paddingStart: spacing.md, paddingVertical: spacing.sm },
  action: { maxWidth: '50%' },
});
