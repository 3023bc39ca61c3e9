import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { AppText } from '../Common/AppText';
import { MemberAvatar } from '../Members/MemberAvatar';

/** Replaces a deleted or hidden comment that has visible replies. */
export function CommentPlaceholder() {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <MemberAvatar member={null} size={sizes.avatar.comment} />
      <View style={styles.bubble}>
        <AppText variant="detail" color="hint">
          {t('comments.unavailable')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  bubble: {
    flex: 1,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
});
