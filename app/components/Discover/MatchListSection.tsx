import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '../../../domain/contract/discover';
import type { TripView } from '../../../domain/contract/trips';
import { useOwnProfile } from '../../hooks/account/useAccount';
import { useMatches } from '../../hooks/discover/useMatches';
import { clearFilters, getActiveFilters, useDiscoverStore } from '../../stores/discoverStore';
import { resolveSearch, toDiscoverScope } from '../../utils/discover/activeSearch';
import { countActiveFilters } from '../../utils/discover/filterValues';
import { formatResultCount } from '../../utils/discover/matchLabels';
import { getToday } from '../../utils/formatDates';
import { GradientBanner } from '../Common/GradientBanner';
import { QueryList } from '../Common/QueryList';
import { SectionHeading } from '../Common/SectionHeading';
import { FilterBar } from './FilterBar';
import { MatchCard } from './MatchCard';
import { MatchSkeleton } from './MatchSkeleton';
import { NoMatchesSection } from './NoMatchesSection';
import { SearchPanel } from './SearchPanel';

type MatchListSectionProps = { upcomingTrips: TripView[] };

export function MatchListSection({ upcomingTrips }: MatchListSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeCity } = useOwnProfile();
  const selection = useDiscoverStore((state) => state.selection);
  const filters = useDiscoverStore(getActiveFilters);
  const search = resolveSearch(selection, { upcomingTrips, homeCity, today: getToday() });
  const { query, matches, firstPage } = useMatches(toDiscoverScope(search), filters);
  const resultLabel = firstPage && formatResultCount(firstPage, search.kind);

  const listRef = useRef<FlashListRef<Match>>(null);
  useScrollToTop(listRef);
  // Another screen can change `selection` while this list is scrolled down.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);

  const clearAction = { label: t('discover.filters.clear'), onPress: clearFilters };
  const header = (
    <>
      <SearchPanel search={search} upcomingTrips={upcomingTrips} />
      {upcomingTrips.length === 0 && search.kind === 'visitors' && (
        <GradientBanner
          gradient="clay"
          icon="airplane"
          title={t('discover.invitation.title')}
          subtitle={t('discover.invitation.subtitle')}
          onPress={() => navigation.navigate('TripEditor')}
        />
      )}
      <FilterBar
        filters={filters}
        resultLabel={resultLabel}
        hasLocalsChip={search.kind !== 'visitors'}
      />
      <SectionHeading
        icon="people-outline"
        title={resultLabel ?? t('discover.results.pending')}
        action={countActiveFilters(filters) > 0 ? clearAction : undefined}
      />
    </>
  );

  return (
    <QueryList
      ref={listRef}
      query={query}
      items={matches}
      keyExtractor={(match) => match.member.id}
      renderItem={({ item }) => <MatchCard match={item} />}
      header={header}
      skeleton={<MatchSkeleton />}
      empty={<NoMatchesSection search={search} suggestions={firstPage?.suggestions ?? null} />}
    />
  );
}
