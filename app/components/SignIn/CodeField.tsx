import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../../domain/signInCodes';
import { colors, MAX_BAR_FONT_SCALE, spacing, typography } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Field } from '../Common/Field';
import { fieldStyles } from '../Common/fieldStyles';

type CodeFieldProps = { value: string; error?: string; onChange: (code: string) => void };

/** One invisible input covers the boxes, so paste, autofill and backspace behave natively. */
export function CodeField({ value, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string) {
    const appendedDigits = extractSignInCode(text.slice(value.length));
    // A whole pasted code replaces the digits that were typed before it.
    const digits =
      appendedDigits.length === SIGN_IN_CODE_LENGTH ? appendedDigits : extractSignInCode(text);
    onChange(digits.slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <Field hint={t('signIn.code.hint')} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.box,
              styles.box,
              isFocused && index === value.length && fieldStyles.focused,
              !!error && fieldStyles.invalid,
            ]}
          >
            <AppText
              variant="sheetTitle"
              color="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {value[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          autoFocus
          aria-label={t('signIn.code.label')}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor={colors.transparent}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...typography.input, opacity: 0.02, color: colors.transparent },
});
