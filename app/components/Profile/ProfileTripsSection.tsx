import { useTranslation } from 'react-i18next';

import type { ProfileView } from '../../../domain/contract/discover';
import { formatDayRange } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { GradientCard } from '../Common/GradientCard';
import { Group } from '../Common/Group';
import { SectionHeading } from '../Common/SectionHeading';
import { TRIP_APPEARANCE } from '../Trips/tripAppearance';
import { TripSummary } from '../Trips/TripSummary';
import { sectionStyles } from './sectionStyles';

type ProfileTripsSectionProps = { trips: ProfileView['trips']; isOwnProfile: boolean };

export function ProfileTripsSection({ trips, isOwnProfile }: ProfileTripsSectionProps) {
  const { t } = useTranslation();
  if (trips.length === 0) return null;

  return (
    <Group role="group" aria-label={t('profile.trips')} style={sectionStyles.section}>
      <SectionHeading icon="airplane-outline" title={t('profile.trips')} />
      {trips.map(({ daysTogether, ...trip }) => (
        <GradientCard key={trip.id} gradient={TRIP_APPEARANCE[trip.type].gradient}>
          <TripSummary
            trip={trip}
            title={trip.city.name}
            subtitle={formatDayRange(trip)}
            badge={
              daysTogether > 0
                ? t('discover.card.daysTogether', { count: daysTogether })
                : undefined
            }
            isAudienceHidden={!isOwnProfile}
          />
          {trip.notes !== '' && (
            <AppText variant="detail" color="onColor">
              {trip.notes}
            </AppText>
          )}
        </GradientCard>
      ))}
    </Group>
  );
}
