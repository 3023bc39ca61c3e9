import { useTranslation } from 'react-i18next';

import type { TripView } from '../../../domain/contract/trips';
import { spacing } from '../../constants/theme';
import { selectSearch } from '../../stores/discoverStore';
import type { ActiveSearch } from '../../utils/discover/activeSearch';
import { formatUniqueTripLabel } from '../../utils/trips/tripLabels';
import { ChipRow } from '../Common/ChipRow';
import { ChoiceChip } from '../Common/ChoiceChip';
import { Group } from '../Common/Group';

type SearchShortcutsProps = { search: ActiveSearch; upcomingTrips: TripView[] };

const CHIP_PROPS = { role: 'radio', isOnGradient: true } as const;

export function SearchShortcuts({ search, upcomingTrips }: SearchShortcutsProps) {
  const { t } = useTranslation();

  return (
    <Group role="radiogroup" aria-label={t('discover.search.shortcuts')}>
      <ChipRow parentPadding={spacing.md}>
        {upcomingTrips.length > 0 && (
          <ChoiceChip
            {...CHIP_PROPS}
            icon="git-branch-outline"
            label={t('discover.search.route')}
            isSelected={search.kind === 'route'}
            onPress={() => selectSearch({ kind: 'route' })}
          />
        )}
        {upcomingTrips.map((trip) => (
          <ChoiceChip
            key={trip.id}
            {...CHIP_PROPS}
            label={formatUniqueTripLabel(trip, upcomingTrips)}
            isSelected={search.kind === 'trip' && search.tripId === trip.id}
            onPress={() => selectSearch({ kind: 'trip', tripId: trip.id })}
          />
        ))}
        <ChoiceChip
          {...CHIP_PROPS}
          icon="home-outline"
          label={t('discover.search.visitors')}
          isSelected={search.kind === 'visitors'}
          onPress={() => selectSearch({ kind: 'visitors' })}
        />
      </ChipRow>
    </Group>
  );
}
