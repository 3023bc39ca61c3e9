import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TripFormValues } from '../../hooks/trips/tripFormSchema';
import { getToday } from '../../utils/formatDates';
import { formatCountdown, formatRangeWithDuration } from '../../utils/trips/tripLabels';
import { isRangeValid } from '../Calendar/rangeSelection';
import { GradientCard } from '../Common/GradientCard';
import { Group } from '../Common/Group';
import { TRIP_APPEARANCE } from './tripAppearance';
import { TripSummary } from './TripSummary';

export function TripPreviewCard() {
  const { t } = useTranslation();
  const trip = useWatch({ compute: ({ notes, ...cardValues }: TripFormValues) => cardValues });
  const hasValidDates = isRangeValid(trip);

  return (
    <Group role="group" aria-label={t('trips.editor.preview')}>
      <GradientCard gradient={TRIP_APPEARANCE[trip.type].gradient}>
        <TripSummary
          trip={trip}
          title={trip.city?.name ?? t('trips.editor.previewCity')}
          subtitle={hasValidDates ? formatRangeWithDuration(trip) : t('trips.editor.previewDates')}
          badge={hasValidDates ? formatCountdown(trip.startDate, getToday()) : undefined}
        />
      </GradientCard>
    </Group>
  );
}
