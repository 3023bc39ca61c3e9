import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripView } from '../../../domain/contract/trips';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/api/usePagedQuery';
import { useSheetSubject } from '../../hooks/common/useSheetSubject';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Icon } from '../Common/Icon';
import { NextPageFooter } from '../Common/NextPageFooter';
import { PressableScale } from '../Common/PressableScale';
import { ActionNotice } from '../Common/ActionNotice';
import { DeleteTripSheet } from './DeleteTripSheet';
import { PastTripCard } from './PastTripCard';

export function PastTripsSection() {
  const { t } = useTranslation();
  const { query, items: trips } = usePagedQuery('listPastTrips', {});
  const [isExpanded, setIsExpanded] = useState(false);
  const deleteSheet = useSheetSubject<TripView>();
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  const isNextPageRequested =
    query.isFetchingNextPage || query.isFetchNextPageError || query.isPaused;

  if (query.isLoadingError) {
    return (
      <ActionNotice
        message={t('trips.past.loadError')}
        actionLabel={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    );
  }

  const nextPageControl = isNextPageRequested ? (
    <NextPageFooter query={query} />
  ) : (
    <Button
      label={t('trips.past.showMore')}
      variant="plain"
      onPress={() => void query.fetchNextPage()}
    />
  );

  return (
    <View style={styles.section}>
      {totalCount > 0 && (
        <PressableScale
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Icon name="time-outline" color="hint" />
          <AppText variant="row" color="heading" style={styles.title}>
            {t('trips.past.title')}
          </AppText>
          <AppText color="hint">{totalCount}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="hint" />
        </PressableScale>
      )}
      {isExpanded &&
        trips.map((trip) => (
          <PastTripCard key={trip.id} trip={trip} onDelete={() => deleteSheet.openSheet(trip)} />
        ))}
      {isExpanded && query.hasNextPage && nextPageControl}
      {deleteSheet.subject && (
        <DeleteTripSheet {...deleteSheet.sheetProps} trip={deleteSheet.subject} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  toggle: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
});
