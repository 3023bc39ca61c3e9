import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchLanguages, type LanguageCode } from '../../../domain/languages';
import { COUNT_LIMITS } from '../../../domain/limits';
import { showToast } from '../../services/toastService';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Sheet';
import { LanguageRow } from './LanguageRow';
import { SearchField } from './SearchField';

type LanguagePickerSheetProps = {
  isOpen: boolean;
  value: LanguageCode[];
  onChange: (languages: LanguageCode[]) => void;
  onClose: () => void;
};

export function LanguagePickerSheet({
  isOpen,
  value,
  onChange,
  onClose,
}: LanguagePickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function toggleLanguage(code: LanguageCode) {
    const max = COUNT_LIMITS.languages;
    if (value.includes(code)) onChange(value.filter((selectedCode) => selectedCode !== code));
    else if (value.length < max) onChange([...value, code]);
    else showToast(t('common.selectionLimit', { max }));
  }

  return (
    <Sheet
      tall
      isOpen={isOpen}
      title={t('languages.title')}
      onClose={onClose}
      onDismissed={() => setSearchText('')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchField label={t('languages.search')} value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={searchLanguages(searchText)}
        extraData={value}
        keyExtractor={(code) => code}
        renderItem={({ item: code }) => (
          <LanguageRow code={code} isSelected={value.includes(code)} onToggle={toggleLanguage} />
        )}
        ListEmptyComponent={
          <AppText variant="detail" color="hint" align="center">
            {t('languages.noMatch')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
