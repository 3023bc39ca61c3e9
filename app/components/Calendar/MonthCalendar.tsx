import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getCalendars } from 'expo-localization';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import type { Day, DayRange } from '../../../domain/days';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { toLocalDay } from '../../utils/formatDates';
import { MonthHeader } from './MonthHeader';

type MonthCalendarProps = {
  /** The highlighted range. An unset endpoint is an empty string. */
  range: DayRange;
  /** A day of the month that is displayed first. */
  initialDate: Day;
  minDate: Day;
  onSelectDay: (day: Day) => void;
};

const WEEKDAY_ROW_HEIGHT = 28;
const GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * sizes.touchTarget;

/** The picker takes and returns instants in the device's time zone; this component uses days. */
export function MonthCalendar({ range, initialDate, minDate, onSelectDay }: MonthCalendarProps) {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(initialDate)));

  // The picker memoizes its first `onChange`, so that handler reads the current prop from a ref.
  const onSelectDayRef = useRef(onSelectDay);
  useLayoutEffect(() => {
    onSelectDayRef.current = onSelectDay;
  });

  // With `allowRangeReset` and either both endpoints or none, `startDate` is the pressed day.
  const firstDay = range.startDate || range.endDate;
  const lastDay = range.endDate || range.startDate;
  // expo-localization numbers Sunday as 1, and the picker as 0.
  const firstDayOfWeek = (getCalendars()[0].firstWeekday ?? 1) - 1;

  return (
    <>
      <MonthHeader month={month} minMonth={startOfMonth(parseISO(minDate))} onChange={setMonth} />
      <DateTimePicker
        mode="range"
        allowRangeReset
        hideHeader
        month={month.getMonth()}
        year={month.getFullYear()}
        startDate={firstDay ? parseISO(firstDay) : undefined}
        endDate={lastDay ? parseISO(lastDay) : undefined}
        minDate={parseISO(minDate)}
        onChange={({ startDate }) => {
          if (startDate instanceof Date) onSelectDayRef.current(toLocalDay(startDate));
        }}
        firstDayOfWeek={firstDayOfWeek}
        weekdaysFormat="short"
        weekdaysHeight={WEEKDAY_ROW_HEIGHT}
        containerHeight={GRID_HEIGHT}
        styles={pickerStyles}
      />
    </>
  );
}

const pickerStyles = StyleSheet.create({
  weekday_label: { ...typography.caption, color: colors.hint },
  day: { borderRadius: radii.control },
  day_label: { ...typography.reading, color: colors.heading },
  today: { borderWidth: sizes.border, borderColor: colors.fieldBorder },
  disabled: { opacity: 0.3 },
  selected: { backgroundColor: colors.info, borderColor: colors.info },
  selected_label: { ...typography.row, color: colors.onColor },
  range_fill: { marginVertical: spacing.xxs, backgroundColor: colors.infoWash },
  range_middle_label: { ...typography.label, color: colors.info },
});
