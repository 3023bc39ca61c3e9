import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from 'react-native-ui-datepicker';

import type { Day, DayRange } from '../../../domain/days';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';

type DayCellProps = {
  day: Day;
  cell: Pick<CalendarDay, 'text' | 'isToday'>;
  /** An unset endpoint is an empty string. */
  range: DayRange;
};

const DISC_SIZE = 40;

export function DayCell({ day, cell, range: { startDate, endDate } }: DayCellProps) {
  const isEndpoint = day === startDate || day === endDate;
  const isInRange = startDate !== '' && startDate <= day && day <= endDate;

  return (
    <>
      {isInRange && (
        <View
          style={[
            styles.rangeFill,
            day === startDate && styles.rangeStart,
            day === endDate && styles.rangeEnd,
          ]}
        />
      )}
      <View style={[styles.disc, cell.isToday && styles.today, isEndpoint && styles.endpoint]}>
        <AppText
          color={isEndpoint ? 'onColor' : 'heading'}
          isBold={isEndpoint || isInRange}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {cell.text}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rangeFill: {
    position: 'absolute',
    top: spacing.xxs,
    right: 0,
    bottom: spacing.xxs,
    left: 0,
    backgroundColor: colors.infoWash,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: sizes.border, borderColor: colors.fieldBorder },
  endpoint: { borderColor: colors.info, backgroundColor: colors.info },
});
