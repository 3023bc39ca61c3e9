import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { CharacterCounter } from './CharacterCounter';
import { Field } from './Field';
import { fieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';

type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'style' | 'value'> & {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Outlines the field for an error that its parent displays. */
  hasGroupError?: boolean;
  /** Shows a counter. Input beyond `limit` is flagged and never truncated. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  value,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  hasGroupError = false,
  limit,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isOverLimit = limit !== undefined && value.trim().length > limit;
  const isInvalid = !!error || hasGroupError || isOverLimit;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      counter={limit !== undefined && <CharacterCounter text={value} limit={limit} />}
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        {icon && (
          <View style={multiline && styles.multilineIcon}>
            <Icon name={icon} color={isFocused ? 'brand' : 'hint'} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.hint}
          cursorColor={colors.brand}
          {...inputProps}
          value={value}
          multiline={multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, multiline ? styles.multiline : styles.singleLine]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  singleLine: { alignSelf: 'stretch' },
  multiline: { minHeight: 116, maxHeight: 220, lineHeight: 22, verticalAlign: 'top' },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.md },
});
