import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorRole } from '../../constants/theme';
import type { MessageStatus, MessageView } from '../../utils/chat/timeline';
import { formatClockTime } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { Icon, type IconName } from '../Common/Icon';

type MessageMetadataProps = {
  message: MessageView;
  isNewestSeen: boolean;
  /** Offered to screen readers, which cannot long-press the bubble. */
  onOpenMenu: () => void;
};

const STATUS_ICON_SIZE = 16;
const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: ColorRole }> = {
  refused: { name: 'alert-circle', color: 'danger' },
  queued: { name: 'time-outline', color: 'hint' },
  sent: { name: 'checkmark', color: 'hint' },
  delivered: { name: 'checkmark-done', color: 'hint' },
  seen: { name: 'checkmark-done', color: 'info' },
};

/** The time of a message and, for the member's own, its delivery status. */
export function MessageMetadata({
  message: { time, status },
  isNewestSeen,
  onOpenMenu,
}: MessageMetadataProps) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      accessibilityActions={[{ name: 'openMenu', label: t('chat.menu.title') }]}
      onAccessibilityAction={onOpenMenu}
      style={styles.line}
    >
      <AppText variant="caption" color="hint" style={styles.time}>
        {formatClockTime(time)}
      </AppText>
      {status && (
        <View role="img" aria-label={t(`chat.statuses.${status}`)} style={styles.line}>
          <Icon {...STATUS_ICONS[status]} size={STATUS_ICON_SIZE} />
          {(isNewestSeen || status === 'refused') && (
            <AppText variant="caption" color={STATUS_ICONS[status].color} isBold>
              {t(`chat.statuses.${status}`)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  time: { fontWeight: '400' },
});
