import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Day, DayRange } from '../../../domain/days';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatDay } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { PressableScale } from '../Common/PressableScale';

type EndpointTabProps = {
  endpoint: keyof DayRange;
  /** Empty while unset. */
  day: Day;
  isSelected: boolean;
  onPress: () => void;
};

export function EndpointTab({ endpoint, day, isSelected, onPress }: EndpointTabProps) {
  const { t } = useTranslation();

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <AppText variant="caption" color={isSelected ? 'info' : 'hint'}>
        {t(`trips.calendar.${endpoint}`)}
      </AppText>
      <AppText variant="row" color={day ? 'heading' : 'hint'}>
        {day ? formatDay(day) : t('trips.calendar.placeholder')}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.well,
  },
  selected: { borderColor: colors.info, backgroundColor: colors.infoWash },
});
