import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberSummary } from '../../../domain/contract/views';
import { spacing, type TextVariant } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { VerifiedBadge } from '../Common/VerifiedBadge';

type MemberNameProps = {
  /** Null shows "Deleted user". */
  member: Pick<MemberSummary, 'displayName' | 'isVerified'> | null;
  age?: number;
  variant?: TextVariant;
};

/** One line. A long name is truncated, and the age and the badge stay visible. */
export function MemberName({ member, age, variant = 'row' }: MemberNameProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <AppText variant={variant} color="heading" numberOfLines={1}>
        {member?.displayName ?? t('common.deletedUser')}
      </AppText>
      {age !== undefined && (
        <AppText variant={variant} color="heading" style={styles.age}>
          {t('vocabulary.ageSuffix', { age })}
        </AppText>
      )}
      {member?.isVerified && (
        <View style={styles.badge}>
          <VerifiedBadge />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  age: { flexShrink: 0 },
  badge: { marginStart: spacing.xs },
});
