import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getCalendars } from 'expo-localization';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker, { type CalendarDay } from 'react-native-ui-datepicker';

import type { Day, DayRange } from '../../../domain/days';
import { colors, sizes, typography } from '../../constants/theme';
import { toLocalDay } from '../../utils/formatDates';
import { DayCell } from './DayCell';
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

  // expo-localization numbers Sunday as 1, and the picker as 0.
  const firstDayOfWeek = (getCalendars()[0].firstWeekday ?? 1) - 1;

  const renderDay = (cell: CalendarDay) => (
    <DayCell day={toLocalDay(setDate(month, cell.number))} cell={cell} range={range} />
  );

  return (
    <>
      <MonthHeader month={month} minMonth={startOfMonth(parseISO(minDate))} onChange={setMonth} />
      <DateTimePicker
        mode="single"
        hideHeader
        // `date` sets the displayed month. The `month` prop is ignored when `year` also changes.
        date={month}
        minDate={parseISO(minDate)}
        onChange={({ date }) => {
          if (date instanceof Date) onSelectDayRef.current(toLocalDay(date));
        }}
        firstDayOfWeek={firstDayOfWeek}
        weekdaysFormat="short"
        weekdaysHeight={WEEKDAY_ROW_HEIGHT}
        containerHeight={GRID_HEIGHT}
        components={{ Day: renderDay }}
        styles={pickerStyles}
      />
    </>
  );
}

const pickerStyles = StyleSheet.create({
  weekday_label: { ...typography.caption, color: colors.hint },
  disabled: { opacity: 0.3 },
});
