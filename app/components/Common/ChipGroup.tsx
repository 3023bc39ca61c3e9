import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { showToast } from '../../services/toastService';
import { ChoiceChip } from './ChoiceChip';
import { Field } from './Field';
import type { IconName } from './Icon';

type SingleSelection<Value> = {
  multiple?: false;
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

type MultipleSelection<Value> = {
  multiple: true;
  value: readonly Value[];
  onChange: (value: NoInfer<Value>[]) => void;
  max?: number;
  /** Replaces the default toast for a selection beyond `max`. */
  maxMessage?: string;
};

type ChipGroupProps<Value> = (SingleSelection<Value> | MultipleSelection<Value>) & {
  label: string;
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  hint?: string;
  error?: string;
};

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  const { label, isLabelHidden, options, hint, error, multiple } = props;
  const { t } = useTranslation();

  function selectOption(value: Value) {
    if (!props.multiple) {
      props.onChange(value);
    } else if (props.value.includes(value)) {
      props.onChange(props.value.filter((selectedValue) => selectedValue !== value));
    } else if (props.max !== undefined && props.value.length >= props.max) {
      showToast(props.maxMessage ?? t('common.selectionLimit', { max: props.max }));
    } else {
      props.onChange([...props.value, value]);
    }
  }

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={
              props.multiple ? props.value.includes(option.value) : props.value === option.value
            }
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
