import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Day, DayRange } from '../../../domain/days';
import { spacing } from '../../constants/theme';
import { playHaptic } from '../../services/hapticsService';
import { Field } from '../Common/Field';
import { EndpointTab } from './EndpointTab';
import { MonthCalendar } from './MonthCalendar';
import { applyEndpoint, describeRangeError, RANGE_ENDPOINTS } from './rangeSelection';

type DateRangePickerProps = {
  /** An unset endpoint is an empty string. */
  value: DayRange;
  /** Also receives an invalid range, whose error the picker shows. */
  onChange: (range: DayRange) => void;
  minDate: Day;
  initialEndpoint?: keyof DayRange;
};

export function DateRangePicker({
  value,
  onChange,
  minDate,
  initialEndpoint = 'startDate',
}: DateRangePickerProps) {
  const { t } = useTranslation();
  const [activeEndpoint, setActiveEndpoint] = useState(initialEndpoint);

  function selectDay(day: Day) {
    playHaptic('light');
    // The calendar labels a day by its number only, so the full date is announced.
    AccessibilityInfo.announceForAccessibility(
      t('common.labelWithValue', {
        label: t(`trips.calendar.${activeEndpoint}`),
        value: format(parseISO(day), t('trips.calendar.spokenDatePattern')),
      }),
    );
    onChange(applyEndpoint(value, activeEndpoint, day));
    setActiveEndpoint('endDate');
  }

  return (
    <View>
      <Field error={describeRangeError(value)}>
        <View role="tablist" style={styles.tabs}>
          {RANGE_ENDPOINTS.map((endpoint) => (
            <EndpointTab
              key={endpoint}
              endpoint={endpoint}
              day={value[endpoint]}
              isSelected={endpoint === activeEndpoint}
              onPress={() => setActiveEndpoint(endpoint)}
            />
          ))}
        </View>
      </Field>
      <View style={styles.calendar}>
        <MonthCalendar
          range={value}
          initialDate={value[initialEndpoint] || value.startDate || minDate}
          minDate={minDate}
          onSelectDay={selectDay}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.sm },
  // Extends into the sheet's padding, so that seven 44-point columns fit a 320-point screen.
  calendar: { marginHorizontal: -18, marginBottom: -spacing.lg },
});
