import { useTranslation } from 'react-i18next';

import {
  applyMaxAge,
  applyMinAge,
  MAX_SLIDER_AGE,
  type AgeRange,
} from '../../utils/discover/filterValues';
import { Field } from '../Common/Field';
import { Group } from '../Common/Group';
import { AgeSlider } from './AgeSlider';

type AgeRangeFieldProps = { value: AgeRange; onChange: (range: AgeRange) => void };

export function AgeRangeField({ value, onChange }: AgeRangeFieldProps) {
  const { t } = useTranslation();

  return (
    <Field label={t('discover.filters.age')}>
      <Group role="group" aria-label={t('discover.filters.age')}>
        <AgeSlider
          bound="minAge"
          age={value.minAge}
          onChange={(age) => onChange(applyMinAge(value, age))}
        />
        <AgeSlider
          bound="maxAge"
          age={Math.min(value.maxAge, MAX_SLIDER_AGE)}
          onChange={(age) => onChange(applyMaxAge(value, age))}
        />
      </Group>
    </Field>
  );
}
