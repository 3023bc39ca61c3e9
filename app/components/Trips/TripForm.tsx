import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TripView } from '../../../domain/contract/trips';
import { useTripForm, type TripFormSource } from '../../hooks/trips/useTripForm';
import { Button } from '../Common/Button';
import { Panel } from '../Common/Panel';
import { Screen } from '../Common/Screen';
import { ScrollBody } from '../Common/ScrollBody';
import { ActionNotice } from '../Common/ActionNotice';
import { DeleteTripSheet } from './DeleteTripSheet';
import { TripCityField } from './TripCityField';
import { TripDatesField } from './TripDatesField';
import { TripDetailsSection } from './TripDetailsSection';
import { TripPreviewCard } from './TripPreviewCard';

type TripFormProps = {
  source: TripFormSource;
  onSaved: (trip: TripView) => void;
  onClose: () => void;
};

export function TripForm({ source, onSaved, onClose }: TripFormProps) {
  const { t } = useTranslation();
  const { form, submitForm, isSaving, disabledReason, isDraftRestored, discardDraft } = useTripForm(
    source,
    onSaved,
  );
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { savedTrip } = source;

  // Save is pinned, so the city and dates can be scrolled out of view when they are refused.
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  const { errors, submitCount } = form.formState;
  const hasCityOrDateError = Boolean(errors.city ?? errors.startDate ?? errors.endDate);
  useEffect(() => {
    if (hasCityOrDateError) scrollRef.current?.scrollTo({ y: 0 });
  }, [hasCityOrDateError, submitCount]);

  function handleDeleted() {
    discardDraft();
    onClose();
  }

  return (
    <Screen
      isForm
      title={t(savedTrip ? 'trips.editor.editTitle' : 'trips.editor.newTitle')}
      offlineDetail={t('trips.editor.offline')}
      onBack={onClose}
      footer={
        <Button
          label={t('trips.editor.save')}
          isBusy={isSaving}
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollBody ref={scrollRef}>
          {isDraftRestored && (
            <ActionNotice
              message={t('trips.editor.draftRestored')}
              actionLabel={t('common.discard')}
              onPress={discardDraft}
            />
          )}
          <TripPreviewCard />
          <Panel variant="form">
            <TripCityField />
            <TripDatesField savedStartDate={savedTrip?.startDate} />
          </Panel>
          <TripDetailsSection />
          {savedTrip && (
            <Button
              label={t('trips.delete.action')}
              icon="trash-outline"
              variant="plain"
              tone="danger"
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          )}
        </ScrollBody>
      </FormProvider>
      {savedTrip && (
        <DeleteTripSheet
          trip={savedTrip}
          isOpen={isDeleteSheetOpen}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDeleted={handleDeleted}
        />
      )}
    </Screen>
  );
}
