import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Field } from './Field';
import { fieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type PickerFieldProps = {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Marks the field without a message, for paired fields that share one error. */
  isInvalid?: boolean;
  hasChevron?: boolean;
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
};

export function PickerField({
  label,
  value,
  placeholder,
  onPress,
  icon,
  hint,
  error,
  isInvalid = !!error,
  hasChevron = true,
  disabledReason,
  style,
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = value || placeholder;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <PressableScale
        aria-label={t('common.labelWithValue', { label, value: text })}
        disabledReason={disabledReason}
        onPress={onPress}
        style={[
          fieldStyles.box,
          isInvalid && fieldStyles.invalid,
          !!disabledReason && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="hint" />}
        <AppText variant="input" color={value ? 'heading' : 'hint'} style={styles.value}>
          {text}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={sizes.icon.inline} color="hint" />}
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
  disabled: { borderColor: colors.outline, backgroundColor: colors.well },
});
