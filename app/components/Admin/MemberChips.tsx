import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdminMemberView } from '../../../domain/contract/admin';
import { spacing } from '../../constants/theme';
import { Chip } from '../Common/Chip';
import { StatusChip } from './StatusChip';

type MemberChipsProps = { member: AdminMemberView };

const VERIFICATION_STYLES = {
  pending: { icon: 'shield-outline', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'info' },
  rejected: { icon: 'shield-outline', tone: 'danger' },
} as const;

export function MemberChips({ member }: MemberChipsProps) {
  const { t } = useTranslation();
  const { verification, role } = member;
  return (
    <View style={styles.chips}>
      <StatusChip member={member} />
      {verification !== 'none' && (
        <Chip
          {...VERIFICATION_STYLES[verification]}
          size="compact"
          label={t(`admin.verification.${verification}`)}
        />
      )}
      {role === 'admin' && (
        <Chip icon="key" tone="points" size="compact" label={t('admin.statuses.admin')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
