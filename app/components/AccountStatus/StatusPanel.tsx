import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { Appear } from '../Common/Appear';
import { AppText } from '../Common/AppText';
import { IconDisc } from '../Common/IconDisc';
import { Panel } from '../Common/Panel';

type StatusPanelProps = { status: keyof typeof STATUS_ICONS; children: ReactNode };

const STATUS_ICONS = {
  pending: { icon: 'hourglass', tone: 'warning' },
  rejected: { icon: 'create', tone: 'danger' },
  suspended: { icon: 'lock-closed', tone: 'danger' },
  approved: { icon: 'checkmark', tone: 'success', variant: 'filled' },
} as const;

export function StatusPanel({ status, children }: StatusPanelProps) {
  const { t } = useTranslation();
  const title = t(`accountStatus.${status}.title`);
  useAnnouncement(title);

  return (
    <Appear>
      <Panel variant="form" style={[styles.panel, status === 'approved' && styles.approved]}>
        <View style={styles.header}>
          <IconDisc {...STATUS_ICONS[status]} size={sizes.disc.empty} />
          <AppText role="heading" variant="sheetTitle" color="heading" align="center">
            {title}
          </AppText>
          <AppText align="center">{t(`accountStatus.${status}.message`)}</AppText>
        </View>
        {children}
      </Panel>
    </Appear>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xxl },
  approved: { backgroundColor: colors.successWash },
  header: { alignItems: 'center', gap: spacing.md },
});
