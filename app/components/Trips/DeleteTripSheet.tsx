import { useTranslation } from 'react-i18next';

import type { TripView } from '../../../domain/contract/trips';
import { useOperationMutation } from '../../hooks/api/useOperationMutation';
import { invalidateTripQueries, removeCachedTrip } from '../../controllers/trips/tripCache';
import { showToast } from '../../services/toastService';
import { formatDayRange } from '../../utils/formatDates';
import { ConfirmSheet } from '../Common/ConfirmSheet';

type DeleteTripSheetProps = {
  trip: TripView;
  isOpen: boolean;
  onClose: () => void;
  /** Called when the trip is deleted and the sheet is off screen. */
  onDeleted?: () => void;
};

export function DeleteTripSheet({ trip, isOpen, onClose, onDeleted }: DeleteTripSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, disabledReason } = useOperationMutation('deleteTrip', {
    onSuccess(_result, { tripId }) {
      removeCachedTrip(tripId);
      invalidateTripQueries();
      onClose();
      showToast(t('trips.delete.done'));
    },
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('trips.delete.title')}
      message={t('trips.delete.message', { city: trip.city.name, dates: formatDayRange(trip) })}
      confirmLabel={t('trips.delete.action')}
      cancelLabel={t('trips.delete.keep')}
      isBusy={isPending}
      disabledReason={disabledReason}
      onConfirm={() => mutate({ tripId: trip.id })}
      onClose={onClose}
      onDismissed={isSuccess ? onDeleted : undefined}
    />
  );
}
