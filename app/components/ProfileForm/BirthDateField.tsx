import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import { computeAge } from '../../../domain/days';
import { spacing } from '../../constants/theme';
import { birthDateSchema } from '../../hooks/profileForm/profileFormSchema';
import {
  DATE_PART_NAMES,
  hasAllDateParts,
  isDatePartComplete,
  updateDateParts,
  type DatePartName,
  type DateParts,
} from '../../utils/dateParts';
import { formatDay, getToday } from '../../utils/formatDates';
import { Field } from '../Common/Field';
import { TextField } from '../Common/TextField';

type BirthDateFieldProps = {
  value: DateParts;
  error?: string;
  /** False when an admin edits another member's date, which changes the hint. */
  isOwnDate?: boolean;
  onChange: (value: DateParts) => void;
};

/** Three numeric inputs that pass the focus on, so a date takes at most eight keystrokes. */
export function BirthDateField({ value, error, isOwnDate = true, onChange }: BirthDateFieldProps) {
  const { t } = useTranslation();
  const inputsRef = useRef<(TextInput | null)[]>([]);

  function changePart(name: DatePartName, index: number, text: string) {
    const parts = updateDateParts(value, name, text);
    onChange(parts);
    const isDigitAdded = parts[name].length > value[name].length;
    if (isDigitAdded && isDatePartComplete(name, parts[name]) && !hasAllDateParts(parts)) {
      inputsRef.current[index + 1]?.focus();
    }
  }

  // Naming the month exposes a swapped day and month before the date is locked.
  function getHint() {
    const { data: birthDate } = birthDateSchema.safeParse(value);
    if (!birthDate) return isOwnDate ? t('profileForm.birthDate.hint') : undefined;
    const age = computeAge(birthDate, getToday());
    const hintKey = isOwnDate ? 'profileForm.birthDate.summary' : 'admin.facts.birthDateWithAge';
    return t(hintKey, { date: formatDay(birthDate), age });
  }

  return (
    <Field
      label={t('profileForm.birthDate.label')}
      hint={getHint()}
      error={error && !hasAllDateParts(value) ? t('profileForm.birthDate.incomplete') : error}
    >
      <View style={styles.parts}>
        {DATE_PART_NAMES.map((name, index) => {
          const part = t(`profileForm.birthDate.parts.${name}`);
          return (
            <TextField
              key={name}
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              isLabelHidden
              label={t('profileForm.birthDate.partLabel', { part })}
              placeholder={part}
              value={value[name]}
              hasGroupError={!!error}
              inputMode="numeric"
              autoComplete={Platform.select({ native: `birthdate-${name}` as const })}
              onChangeText={(text) => changePart(name, index, text)}
              style={styles.part}
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1 },
});
