import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConnectionView } from '../../../domain/contract/connections';
import { colors, radii, spacing } from '../../constants/theme';
import { describeOverlap } from '../../utils/describeOverlap';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Chip } from '../Common/Chip';
import { IconButton } from '../Common/IconButton';
import { ConnectionSummary } from './ConnectionSummary';

type ConnectionCardProps = {
  connection: ConnectionView;
  onOpenMenu: () => void;
  /** The card's actions. */
  children: ReactNode;
};

export function ConnectionCard({ connection, onOpenMenu, children }: ConnectionCardProps) {
  const { t } = useTranslation();
  const { member, nextTrip, overlap, note } = connection;

  return (
    <Card role="group" aria-label={member.displayName}>
      <View style={styles.header}>
        <ConnectionSummary member={member} nextTrip={nextTrip} />
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={t('common.labelWithValue', { label: t('common.more'), value: member.displayName })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
      {overlap && <Chip icon="calendar-outline" tone="info" label={describeOverlap(overlap)} />}
      {note !== '' && (
        <View style={styles.note}>
          <AppText>{note}</AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { marginEnd: -spacing.sm },
  note: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderTopStartRadius: radii.small,
    backgroundColor: colors.well,
  },
});
