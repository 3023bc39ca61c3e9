import { useTranslation } from 'react-i18next';

import type { Match } from '../../../domain/contract/discover';
import { formatTimeTogether } from '../../utils/discover/matchLabels';
import { formatDayRange } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { SharedDaysBar } from './SharedDaysBar';

type OverlapDetailsProps = { match: Match };

const MAX_TRIP_LINES = 3;

export function OverlapDetails({ match }: OverlapDetailsProps) {
  const { t } = useTranslation();
  const overlapLines = match.overlaps.map(({ city, trip }) =>
    t('discover.card.trip', {
      city: city.name,
      dates: formatDayRange(trip),
      type: t(`vocabulary.tripTypes.${trip.type}`),
    }),
  );
  // One trip has two overlaps if it spans two of the viewer's trips.
  const tripLines = [...new Set(overlapLines)];
  const omittedCount = tripLines.length - MAX_TRIP_LINES;

  return (
    <>
      {tripLines.slice(0, MAX_TRIP_LINES).map((line) => (
        <AppText key={line} variant="detail" color="hint">
          {line}
        </AppText>
      ))}
      {omittedCount > 0 && (
        <AppText variant="detail" color="hint">
          {t('discover.card.moreTrips', { count: omittedCount })}
        </AppText>
      )}
      <SharedDaysBar overlaps={match.overlaps} />
      <AppText variant="chip" color="info">
        {formatTimeTogether(match)}
      </AppText>
    </>
  );
}
