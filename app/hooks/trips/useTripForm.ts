import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { TripView } from '../../../domain/contract/trips';
import { encodeIssue, OperationError } from '../../../domain/errors';
import { showFailure } from '../../services/errorMessages';
import type { CitySearch } from '../../utils/discover/activeSearch';
import { useOperationMutation } from '../api/useOperationMutation';
import { useDraftForm } from '../common/useDraftForm';
import { TRIP_DEPENDENT_OPERATIONS, upsertCachedTrip } from './tripCache';
import { createTripFormSchema, type TripFormValues } from './tripFormSchema';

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

  const { mutate, isPending, disabledReason } = useOperationMutation('saveTrip', {
    invalidates: TRIP_DEPENDENT_OPERATIONS,
    isErrorInline: true,
    onSuccess(trip) {
      upsertCachedTrip(trip);
      clearDraft();
    },
    onError: showSaveError,
  });

  const submitForm = form.handleSubmit(({ city, ...fields }) => {
    // Unlike the hook's `onSuccess`, this one is skipped if the editor has been closed.
    mutate({ ...fields, cityId: city.id }, { onSuccess: onSaved });
  });

  function showSaveError(error: Error): void {
    const refusal = error instanceof OperationError ? error.details : null;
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
