import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayRange } from '../../../domain/days';
import { getToday } from '../../utils/formatDates';
import { DateRangePicker } from '../Calendar/DateRangePicker';
import { isRangeValid } from '../Calendar/rangeSelection';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Sheet';

type SearchDatesSheetProps = {
  isOpen: boolean;
  initialRange: DayRange;
  /** The sheet calls `onClose` after it. */
  onSelect: (range: DayRange) => void;
  onClose: () => void;
};

export function SearchDatesSheet({
  isOpen,
  initialRange,
  onSelect,
  onClose,
}: SearchDatesSheetProps) {
  const { t } = useTranslation();
  const [editedRange, setEditedRange] = useState<DayRange | null>(null);
  const range = editedRange ?? initialRange;
  // A start without an end is a one-day search.
  const searchRange = { startDate: range.startDate, endDate: range.endDate || range.startDate };

  function submitRange() {
    onSelect(searchRange);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('discover.search.datesTitle')}
      onClose={onClose}
      onDismissed={() => setEditedRange(null)}
      footer={
        <Button
          label={t('common.search')}
          disabled={!isRangeValid(searchRange)}
          onPress={submitRange}
        />
      }
    >
      <DateRangePicker value={range} minDate={getToday()} onChange={setEditedRange} />
    </Sheet>
  );
}
