import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Day, DayRange } from '../../../domain/days';
import { spacing } from '../../constants/theme';
import { useSheetSubject } from '../../hooks/common/useSheetSubject';
import type { TripFormValues } from '../../hooks/trips/tripFormSchema';
import { describeFieldError } from '../../services/errorMessages';
import { formatDay, getToday } from '../../utils/formatDates';
import { DateRangePicker } from '../Calendar/DateRangePicker';
import { describeRangeError, RANGE_ENDPOINTS } from '../Calendar/rangeSelection';
import { Button } from '../Common/Button';
import { Field } from '../Common/Field';
import { PickerField } from '../Common/PickerField';
import { Sheet } from '../Common/Sheet';

type TripDatesFieldProps = {
  /** Stays selectable when it is in the past, so that a trip in progress can be edited. */
  savedStartDate: Day | undefined;
};

export function TripDatesField({ savedStartDate }: TripDatesFieldProps) {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<TripFormValues>();
  const { errors, isSubmitted } = useFormState({ control });
  const [startDate, endDate] = useWatch({ control, name: RANGE_ENDPOINTS });
  const calendarSheet = useSheetSubject<keyof DayRange>();

  const range = { startDate, endDate };
  const error = describeFieldError(errors.startDate ?? errors.endDate) ?? describeRangeError(range);
  const today = getToday();

  function updateRange(newRange: DayRange) {
    setValue('startDate', newRange.startDate);
    setValue('endDate', newRange.endDate);
    if (isSubmitted) void trigger(RANGE_ENDPOINTS);
  }

  return (
    <>
      <Field error={error}>
        <View style={styles.fields}>
          {RANGE_ENDPOINTS.map((endpoint) => (
            <PickerField
              key={endpoint}
              icon="calendar-outline"
              label={t(`trips.calendar.${endpoint}`)}
              placeholder={t('trips.calendar.placeholder')}
              value={range[endpoint] && formatDay(range[endpoint])}
              isInvalid={error !== undefined}
              hasChevron={false}
              onPress={() => calendarSheet.openSheet(startDate ? endpoint : 'startDate')}
              style={styles.field}
            />
          ))}
        </View>
      </Field>
      {calendarSheet.subject && (
        <Sheet
          {...calendarSheet.sheetProps}
          title={t('trips.editor.datesTitle')}
          footer={<Button label={t('common.done')} onPress={calendarSheet.sheetProps.onClose} />}
        >
          <DateRangePicker
            value={range}
            initialEndpoint={calendarSheet.subject}
            minDate={savedStartDate && savedStartDate < today ? savedStartDate : today}
            onChange={updateRange}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
