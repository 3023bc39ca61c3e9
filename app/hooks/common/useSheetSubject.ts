import { useState } from 'react';

/** The state of a sheet about one item. `subject` stays set while the sheet animates out. */
export function useSheetSubject<Subject>() {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    subject,
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
    openSheet: (nextSubject: Subject) => {
      setSubject(nextSubject);
      setIsOpen(true);
    },
  };
}
