import { useTranslation } from 'react-i18next';

import { parseReferralCode } from '../../../domain/referralCodes';
import { TextField } from '../Common/TextField';

type ReferralFieldProps = {
  value: string;
  error?: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
};

export function ReferralField({ value, error, onChange, onSubmit }: ReferralFieldProps) {
  const { t } = useTranslation();

  // Typed text is not normalized, because a partial "WAY-ABC" already parses as a code.
  function changeText(text: string) {
    const isPasted = text.length > value.length + 1;
    const pastedCode = isPasted ? parseReferralCode(text) : null;
    onChange(pastedCode ?? text);
  }

  return (
    <TextField
      icon="ticket-outline"
      label={t('signIn.referral.label')}
      placeholder={t('signIn.referral.placeholder')}
      hint={t('signIn.referral.hint')}
      value={value}
      error={error}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="send"
      onChangeText={changeText}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
