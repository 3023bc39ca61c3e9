import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { FieldError } from '../Common/FieldError';
import { growingInputProps } from '../Common/growingInputProps';

type PostTextFieldProps = Pick<
  TextInputProps,
  'value' | 'placeholder' | 'readOnly' | 'onChangeText'
> & {
  error?: string;
};

export function PostTextField({ error, ...inputProps }: PostTextFieldProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      {/* Above the input, whose end can be several screens away. */}
      {!!error && <FieldError message={error} />}
      <TextInput
        {...growingInputProps}
        {...inputProps}
        autoFocus
        aria-label={t('compose.textLabel')}
        placeholderTextColor={colors.hint}
        cursorColor={colors.brand}
        style={[styles.input, growingInputProps.style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...typography.section,
    fontWeight: typography.input.fontWeight,
    minHeight: 4 * typography.section.lineHeight,
    padding: 0,
    verticalAlign: 'top',
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
