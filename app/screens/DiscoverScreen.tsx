import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/Common/QueryView';
import { Screen } from '../components/Common/Screen';
import { MatchListSection } from '../components/Discover/MatchListSection';
import { MatchSkeleton } from '../components/Discover/MatchSkeleton';
import { useUpcomingTrips } from '../hooks/trips/useUpcomingTrips';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const tripsQuery = useUpcomingTrips();

  return (
    <Screen icon="compass" title={t('discover.title')} subtitle={t('discover.subtitle')}>
      <QueryView query={tripsQuery} skeleton={<MatchSkeleton hasSearchPanel />}>
        {(upcomingTrips) => <MatchListSection upcomingTrips={upcomingTrips} />}
      </QueryView>
    </Screen>
  );
}
