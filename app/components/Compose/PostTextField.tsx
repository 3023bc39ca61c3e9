import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../constants/colors';
import { typography } from '../../constants/typography';
import type { PostFormControl } from '../../hooks/wall/usePostDraft';
import { growingInputProps } from '../Common/growingInputProps';

type PostTextFieldProps = Pick<TextInputProps, 'placeholder' | 'readOnly'> & {
  control: PostFormControl;
};

export function PostTextField({ control, ...inputProps }: PostTextFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'text' });

  return (
    <TextInput
      {...growingInputProps}
      {...inputProps}
      value={field.value}
      onChangeText={field.onChange}
      autoFocus
      aria-label={t('compose.textLabel')}
      placeholderTextColor={colors.hint}
      cursorColor={colors.brand}
      style={[styles.input, growingInputProps.style]}
    />
  );
}

const styles = StyleSheet.create({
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
