import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import type { Day, DayRange } from '../../../domain/days';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { toLocalDay } from '../../utils/formatDates';
import { Icon } from '../Common/Icon';

type MonthCalendarProps = {
  /** The highlighted range. An unset endpoint is an empty string. */
  range: DayRange;
  minDate: Day;
  onSelectDay: (day: Day) => void;
};

const WEEKDAY_ROW_HEIGHT = 28;
const GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * sizes.touchTarget;

const NAVIGATION_ICONS = {
  IconPrev: <Icon name="chevron-back" color="brand" />,
  IconNext: <Icon name="chevron-forward" color="brand" />,
};

/** The picker takes and returns instants in the device's time zone; this component uses days. */
export function MonthCalendar({ range, minDate, onSelectDay }: MonthCalendarProps) {
  // With `allowRangeReset` and either both endpoints or none, `startDate` is the pressed day.
  const firstDay = range.startDate || range.endDate;
  const lastDay = range.endDate || range.startDate;
  // expo-localization numbers Sunday as 1, and the picker as 0.
  const firstDayOfWeek = (getCalendars()[0].firstWeekday ?? 1) - 1;

  return (
    <DateTimePicker
      mode="range"
      allowRangeReset
      startDate={firstDay ? parseISO(firstDay) : undefined}
      endDate={lastDay ? parseISO(lastDay) : undefined}
      minDate={parseISO(minDate)}
      onChange={({ startDate }) => {
        if (startDate instanceof Date) onSelectDay(toLocalDay(startDate));
      }}
      firstDayOfWeek={firstDayOfWeek}
      weekdaysFormat="short"
      weekdaysHeight={WEEKDAY_ROW_HEIGHT}
      containerHeight={GRID_HEIGHT}
      components={NAVIGATION_ICONS}
      styles={pickerStyles}
    />
  );
}

const touchTarget = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
const headerLabel = { ...typography.section, color: colors.heading };
const cell = { borderRadius: radii.control };
const cellLabel = { ...typography.reading, color: colors.heading };
const selectedCell = { backgroundColor: colors.info, borderColor: colors.info };
const selectedLabel = { ...typography.row, color: colors.onColor };

const pickerStyles = StyleSheet.create({
  button_prev: touchTarget,
  button_next: touchTarget,
  month_selector: touchTarget,
  month_selector_label: headerLabel,
  year_selector: touchTarget,
  year_selector_label: headerLabel,
  weekday_label: { ...typography.caption, color: colors.hint },
  day: cell,
  day_label: cellLabel,
  today: { borderWidth: sizes.border, borderColor: colors.fieldBorder },
  disabled: { opacity: 0.3 },
  selected: selectedCell,
  selected_label: selectedLabel,
  range_fill: { marginVertical: spacing.xxs, backgroundColor: colors.infoWash },
  range_middle_label: { ...typography.label, color: colors.info },
  month: cell,
  month_label: cellLabel,
  selected_month: selectedCell,
  selected_month_label: selectedLabel,
  year: cell,
  year_label: cellLabel,
  selected_year: selectedCell,
  selected_year_label: selectedLabel,
});
