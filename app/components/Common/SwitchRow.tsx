import { Pressable, StyleSheet, Switch } from 'react-native';

import { colors } from '../../constants/theme';
import { playHaptic } from '../../services/hapticsService';
import { showToast } from '../../services/toastService';
import { Row, type RowProps } from './Row';

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabledReason'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

// react-native-web reads the thumb color of a checked switch from `activeThumbColor`.
const THUMB_COLORS = { thumbColor: colors.onColor, activeThumbColor: colors.onColor };

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { title, disabledReason } = rowProps;

  function toggleValue() {
    if (disabledReason) {
      showToast(disabledReason);
      return;
    }
    playHaptic('light');
    onChange(!value);
  }

  const control = (
    <>
      {/* Extends the touch target to the whole row; assistive technology uses the switch. */}
      <Pressable aria-hidden tabIndex={-1} onPress={toggleValue} style={StyleSheet.absoluteFill} />
      <Switch
        {...THUMB_COLORS}
        // The native Switch ignores `aria-label`.
        accessibilityLabel={title}
        accessibilityHint={disabledReason}
        value={value}
        onValueChange={toggleValue}
        trackColor={{ false: colors.fieldBorder, true: colors.brand }}
        ios_backgroundColor={colors.fieldBorder}
        style={styles.switch}
      />
    </>
  );

  return <Row {...rowProps} trailing={control} />;
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
