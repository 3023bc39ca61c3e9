import { useState } from 'react';

import { useRetainedValue } from '../common/useRetainedValue';

/** `subject` turns null once the sheet is off screen, so each opening mounts a new form. */
export function useFormSheet<Subject extends object>() {
  const [openSubject, setOpenSubject] = useState<Subject | null>(null);
  const { retainedValue, releaseValue } = useRetainedValue(openSubject);
  return {
    subject: retainedValue,
    openSheet: (subject: Subject) => setOpenSubject(subject),
    sheetProps: {
      isOpen: openSubject !== null,
      onClose: () => setOpenSubject(null),
      onDismissed: releaseValue,
    },
  };
}
