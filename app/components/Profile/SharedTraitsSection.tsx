import { useTranslation } from 'react-i18next';

import { getLanguageName } from '../../../domain/languages';
import type { SharedTraits } from '../../../domain/matching/types';
import { Chip } from '../Common/Chip';
import { TRIP_APPEARANCE } from '../Trips/tripAppearance';
import { ChipSection } from './ChipSection';

type SharedTraitsSectionProps = { traits: SharedTraits };

export function SharedTraitsSection({ traits }: SharedTraitsSectionProps) {
  const { t } = useTranslation();
  const { interests, languages, travelStyle } = traits;

  return (
    <ChipSection icon="people-outline" title={t('profile.shared.title')}>
      {interests.length > 0 && (
        <Chip
          tone="brand"
          icon="checkmark"
          label={t('profile.shared.interests', { count: interests.length })}
        />
      )}
      {languages.map((code) => (
        <Chip key={code} tone="brand" icon="language" label={getLanguageName(code)} />
      ))}
      {travelStyle.map((style) => (
        <Chip
          key={style}
          tone="brand"
          icon={TRIP_APPEARANCE[style].icon}
          label={t('profile.shared.travelStyle', { style: t(`vocabulary.tripTypes.${style}`) })}
        />
      ))}
    </ChipSection>
  );
}
