import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueCounts } from '../../../domain/contract/admin';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Gradient } from '../Common/Gradient';
import { PressableScale } from '../Common/PressableScale';

type QueueCountStripProps = {
  counts: QueueCounts | undefined;
  onSelect: (queue: keyof QueueCounts) => void;
};

const STRIP_QUEUES = ['profiles', 'idChecks', 'reports'] as const;
/** The strip does not scroll, so larger text would leave no room for the list. */
const MAX_FONT_SCALE = 1.3;

export function QueueCountStrip({ counts, onSelect }: QueueCountStripProps) {
  const { t } = useTranslation();
  return (
    <Gradient name="night" style={styles.strip}>
      {STRIP_QUEUES.map((queue) => (
        <PressableScale key={queue} onPress={() => onSelect(queue)} style={styles.tile}>
          <AppText variant="figure" color="onColor" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {counts?.[queue] ?? t('admin.counts.unknown')}
          </AppText>
          <AppText
            variant="caption"
            color="onNightMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`admin.counts.${queue}`)}
          </AppText>
        </PressableScale>
      ))}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    backgroundColor: colors.night,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.frostFaint,
  },
});
