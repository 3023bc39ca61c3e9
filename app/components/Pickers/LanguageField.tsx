import { useState } from 'react';

import { getLanguageName, type LanguageCode } from '../../../domain/languages';
import { PickerField } from '../Common/PickerField';
import { LanguagePickerSheet } from './LanguagePickerSheet';

type LanguageFieldProps = {
  label: string;
  placeholder: string;
  value: LanguageCode[];
  onChange: (languages: LanguageCode[]) => void;
};

export function LanguageField({ label, placeholder, value, onChange }: LanguageFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="language-outline"
        label={label}
        placeholder={placeholder}
        value={value.map(getLanguageName).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      <LanguagePickerSheet
        isOpen={isOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
