import type { CityLabel } from '../../../domain/cities/types';
import { Sheet } from '../Common/Sheet';
import { CitySearch } from './CitySearch';

type CityPickerSheetProps = {
  isOpen: boolean;
  title: string;
  /** Leads with "Use my location". Location is used for the home city only. */
  offersLocation?: boolean;
  /** Listed before anything is typed. */
  suggestions?: CityLabel[];
  /** The sheet calls `onClose` after it. */
  onSelect: (city: CityLabel) => void;
  onClose: () => void;
  onDismissed?: () => void;
};

export function CityPickerSheet({
  offersLocation = false,
  suggestions = [],
  onSelect,
  ...sheetProps
}: CityPickerSheetProps) {
  function selectCity({ id, name, country }: CityLabel) {
    onSelect({ id, name, country });
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} tall>
      <CitySearch offersLocation={offersLocation} suggestions={suggestions} onSelect={selectCity} />
    </Sheet>
  );
}
