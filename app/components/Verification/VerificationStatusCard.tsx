import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VerificationStatus } from '../../../domain/model/user';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Chip } from '../Common/Chip';
import { Circle } from '../Common/Circle';
import { IconDisc } from '../Common/IconDisc';

type VerificationStatusCardProps = { status: VerificationStatus };

const STATUS_STYLES = {
  none: { shield: 'shield-checkmark-outline', icon: 'ellipse-outline', tone: 'info' },
  pending: { shield: 'shield-half', icon: 'hourglass-outline', tone: 'warning' },
  verified: { shield: 'shield-checkmark', icon: 'checkmark', tone: 'info' },
  rejected: { shield: 'shield-outline', icon: 'close', tone: 'danger' },
} as const;

export function VerificationStatusCard({ status }: VerificationStatusCardProps) {
  const { t } = useTranslation();
  const { shield, icon, tone } = STATUS_STYLES[status];

  return (
    <Card style={styles.card}>
      <Circle size={140} top={-60} right={-44} color={`${tone}Wash`} />
      <Circle size={36} top={36} left={32} color={`${tone}Wash`} />
      <IconDisc
        icon={shield}
        tone={tone}
        size={sizes.disc.empty}
        variant={status === 'verified' ? 'filled' : 'washed'}
      />
      <Chip
        label={t(`verification.states.${status}.chip`)}
        icon={icon}
        tone={status === 'none' ? 'neutral' : tone}
      />
      <AppText role="heading" aria-level={2} variant="section" color="heading" align="center">
        {t(`verification.states.${status}.title`)}
      </AppText>
      <AppText variant="detail" color="hint" align="center">
        {t(`verification.states.${status}.message`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, overflow: 'hidden' },
});
