import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { TripView } from '../../../domain/contract/trips';
import { encodeIssue, OperationError } from '../../../domain/errors';
import { showFailure } from '../../services/errorMessages';
import type { CitySearch } from '../../utils/discover/activeSearch';
import { useOperationMutation } from '../api/useOperationMutation';
import { useDraftForm } from '../common/useDraftForm';
import { invalidateTripQueries, upsertCachedTrip } from '../../controllers/trips/tripCache';
import { createTripFormSchema, type TripFormValues } from './tripFormSchema';
import { useUpcomingTrips } from './useUpcomingTrips';

export interface TripFormSource {
  /** The trip to edit. Without it the form creates a trip. */
  savedTrip?: TripView;
  /** Prefills the city and dates of a new trip. */
  search?: CitySearch;
}

const FORM_FIELDS_BY_INPUT_FIELD: Partial<Record<string, keyof TripFormValues>> = {
  cityId: 'city',
  startDate: 'startDate',
  endDate: 'endDate',
  audience: 'audience',
  notes: 'notes',
};

export function useTripForm(source: TripFormSource, onSaved: (trip: TripView) => void) {
  const [initialValues] = useState(() => createInitialValues(source));
  const schema = createTripFormSchema(source.savedTrip?.startDate);
  const { form, hasDraft, clearDraft } = useDraftForm(getDraftKey(source), schema, initialValues);
  const [isDraftRestored, setIsDraftRestored] = useState(hasDraft);
  const upcomingTrips = useUpcomingTrips().data ?? [];

  const { mutate, isPending, disabledReason } = useOperationMutation('saveTrip', {
    isErrorInline: true,
    onSuccess(trip) {
      upsertCachedTrip(trip);
      clearDraft();
    },
    onError: showSaveError,
    // A call that failed in transit may still have stored the trip.
    onSettled: invalidateTripQueries,
  });

  const submitForm = form.handleSubmit(({ city, ...fields }) => {
    if (wouldOverwriteOtherTrip(fields.tripId, city.id)) form.setValue('tripId', randomUUID());
    const input = { ...fields, tripId: form.getValues('tripId'), cityId: city.id };
    // Unlike the hook's `onSuccess`, this one is skipped if the editor has been closed.
    mutate(input, { onSuccess: onSaved });
  });

  /** After a lost response, the draft of a new trip has the `tripId` of a stored one. */
  function wouldOverwriteOtherTrip(tripId: string, cityId: string): boolean {
    if (source.savedTrip) return false;
    return upcomingTrips.some((trip) => trip.id === tripId && trip.city.id !== cityId);
  }

  function showSaveError(error: Error): void {
    const refusal = error instanceof OperationError ? error.details : null;
    if (refusal?.reason === 'tripDeleted') form.setValue('tripId', randomUUID());
    const field = refusal?.field && FORM_FIELDS_BY_INPUT_FIELD[refusal.field];
    if (field) form.setError(field, { message: encodeIssue(refusal.reason, refusal.limit) });
    else showFailure(error, () => void submitForm());
  }

  function discardDraft(): void {
    form.reset(initialValues);
    clearDraft();
    setIsDraftRestored(false);
  }

  return { form, submitForm, isSaving: isPending, disabledReason, isDraftRestored, discardDraft };
}

function getDraftKey({ savedTrip, search }: TripFormSource): string {
  if (savedTrip) return `trip/${savedTrip.id}`;
  if (search) return `trip/new/${search.city.id}/${search.range.startDate}/${search.range.endDate}`;
  return 'trip/new';
}

function createInitialValues({ savedTrip, search }: TripFormSource): TripFormValues {
  if (savedTrip) {
    const { id, ...fields } = savedTrip;
    return { ...fields, tripId: id };
  }
  return {
    tripId: randomUUID(),
    city: search?.city ?? null,
    startDate: search?.range.startDate ?? '',
    endDate: search?.range.endDate ?? '',
    type: 'solo',
    seekingCompanions: true,
    audience: 'everyone',
    notes: '',
  };
}
