import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_AGE } from '../../../domain/limits';
import { colors, sizes, spacing } from '../../constants/theme';
import { MAX_SLIDER_AGE, type AgeRange } from '../../utils/discover/filterValues';
import { AppText } from '../Common/AppText';
import { IconButton } from '../Common/IconButton';

type AgeSliderProps = { bound: keyof AgeRange; age: number; onChange: (age: number) => void };

/** The step buttons set an exact age and make the control operable by keyboard. */
export function AgeSlider({ bound, age, onChange }: AgeSliderProps) {
  const { t } = useTranslation();
  const label = t(`discover.filters.${bound}`);
  // A drag calls `onChange` only on release, because each change starts a search.
  const [draggedAge, setDraggedAge] = useState<number | null>(null);
  const displayedAge = draggedAge ?? age;
  const ageText =
    displayedAge === MAX_SLIDER_AGE
      ? t('discover.filters.openEndedAge', { age: displayedAge })
      : String(displayedAge);

  function handleValueChange(newAge: number) {
    // A screen reader changes the value without starting a drag.
    if (draggedAge === null) onChange(newAge);
    else setDraggedAge(newAge);
  }

  function finishDrag(newAge: number) {
    setDraggedAge(null);
    onChange(newAge);
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.value}>
        <AppText variant="caption" color="hint">
          {label}
        </AppText>
        <AppText variant="row" color="heading">
          {ageText}
        </AppText>
      </View>
      <IconButton
        icon="remove"
        label={t('discover.filters.decreaseAge', { label })}
        disabled={age === MIN_AGE}
        onPress={() => onChange(age - 1)}
      />
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: ageText }}
        // The native slider reads only the props above, and the web slider the `aria-` values.
        aria-valuemin={MIN_AGE}
        aria-valuemax={MAX_SLIDER_AGE}
        aria-valuenow={displayedAge}
        aria-valuetext={ageText}
        minimumValue={MIN_AGE}
        maximumValue={MAX_SLIDER_AGE}
        step={1}
        value={age}
        tapToSeek
        onSlidingStart={() => setDraggedAge(age)}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={bound === 'maxAge' ? colors.brand : colors.outline}
        maximumTrackTintColor={bound === 'minAge' ? colors.brand : colors.outline}
        thumbTintColor={colors.brand}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label={t('discover.filters.increaseAge', { label })}
        disabled={age === MAX_SLIDER_AGE}
        onPress={() => onChange(age + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  value: { minWidth: 56 },
  slider: { flex: 1, height: sizes.touchTarget },
});
