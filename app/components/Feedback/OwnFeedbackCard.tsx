import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedbackView } from '../../../domain/contract/safety';
import { spacing } from '../../constants/theme';
import { formatDayLabel } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Chip } from '../Common/Chip';
import { IconDisc } from '../Common/IconDisc';
import { Notice } from '../Common/Notice';
import { FEEDBACK_ICONS } from './feedbackIcons';

type OwnFeedbackCardProps = { feedback: FeedbackView };

const STATUS_CHIPS = {
  open: { tone: 'warning', icon: 'time-outline' },
  closed: { tone: 'success', icon: 'checkmark' },
} as const;

export function OwnFeedbackCard({ feedback }: OwnFeedbackCardProps) {
  const { t } = useTranslation();
  const { kind, status, text, answer, createdAt } = feedback;

  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon={FEEDBACK_ICONS[kind]} />
        <View style={styles.title}>
          <AppText variant="row" color="heading">
            {t(`feedback.kinds.${kind}`)}
          </AppText>
          <AppText variant="caption" color="hint">
            {formatDayLabel(createdAt)}
          </AppText>
        </View>
        <Chip
          {...STATUS_CHIPS[status]}
          label={t(`feedback.statuses.${answer ? 'answered' : status}`)}
        />
      </View>
      <AppText>{text}</AppText>
      {!!answer && (
        <Notice icon="mail-open-outline" title={t('feedback.answer')} message={answer} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
