import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POST_CATEGORIES } from '../../../domain/vocabulary';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { updateFeedSelection, type FeedSelection } from '../../stores/feedStore';
import { ChipRow } from '../Common/ChipRow';
import { ChoiceChip } from '../Common/ChoiceChip';

type FeedFilterBarProps = { selection: FeedSelection };

export function FeedFilterBar({ selection: { category, city } }: FeedFilterBarProps) {
  const { t } = useTranslation();
  const singleCity = city === 'mine' ? null : city;

  return (
    <View style={styles.bar}>
      {/* The key resets the scroll offset, so that a newly selected city's chip is visible. */}
      <ChipRow key={singleCity?.id}>
        {singleCity ? (
          <ChoiceChip
            role="button"
            icon="close"
            label={singleCity.name}
            aria-label={t('wall.filters.removeCity', { city: singleCity.name })}
            isSelected
            onPress={() => updateFeedSelection({ city: null })}
          />
        ) : (
          <ChoiceChip
            icon="location-outline"
            label={t('wall.filters.myCities')}
            isSelected={city === 'mine'}
            onPress={() => updateFeedSelection({ city: city === 'mine' ? null : 'mine' })}
          />
        )}
        <View role="radiogroup" aria-label={t('wall.filters.category')} style={styles.categories}>
          {[null, ...POST_CATEGORIES].map((option) => (
            <ChoiceChip
              key={option ?? 'all'}
              role="radio"
              label={t(`wall.filters.categories.${option ?? 'all'}`)}
              isSelected={option === category}
              onPress={() => updateFeedSelection({ category: option })}
            />
          ))}
        </View>
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps part of the list's top padding.
  bar: {
    zIndex: 1,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.page,
  },
  categories: { flexDirection: 'row', gap: spacing.sm },
});
