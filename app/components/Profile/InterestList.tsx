import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Interest } from '../../../domain/vocabulary';
import { Chip } from '../Common/Chip';
import { Group } from '../Common/Group';
import { sectionStyles } from './sectionStyles';

type InterestListProps = { interests: Interest[]; sharedInterests: Interest[] };

export function InterestList({ interests, sharedInterests }: InterestListProps) {
  const { t } = useTranslation();
  if (interests.length === 0) return null;

  const otherInterests = interests.filter((interest) => !sharedInterests.includes(interest));
  const getLabel = (interest: Interest) => t(`vocabulary.interests.${interest}`);

  return (
    <Group role="list" aria-label={t('profile.interests')} style={sectionStyles.chips}>
      {sharedInterests.map((interest) => (
        <View
          key={interest}
          accessible
          role="listitem"
          aria-label={t('profile.sharedInterest', { interest: getLabel(interest) })}
        >
          <Chip icon="checkmark" tone="brand" label={getLabel(interest)} />
        </View>
      ))}
      {otherInterests.map((interest) => (
        <View key={interest} role="listitem">
          <Chip label={getLabel(interest)} />
        </View>
      ))}
    </Group>
  );
}
