import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SignInFlow } from '../../hooks/signIn/useSignIn';
import { describeError, describeFieldError } from '../../services/errorMessages';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { FieldError } from '../Common/FieldError';
import { TextField } from '../Common/TextField';
import { ReferralField } from './ReferralField';

type EmailSectionProps = { flow: SignInFlow };

export function EmailSection({ flow }: EmailSectionProps) {
  const { t } = useTranslation();
  const { emailForm, codeRequest } = flow;
  const { field, fieldState } = useController({ control: emailForm.control, name: 'email' });
  const submitEmail = emailForm.handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <>
      <AppText>{t('signIn.email.intro')}</AppText>
      <TextField
        autoFocus
        icon="mail-outline"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        value={field.value}
        error={describeFieldError(fieldState.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
      />
      <ReferralField value={flow.referral} onChange={flow.setReferral} onSubmit={submitEmail} />
      {codeRequest.error && <FieldError message={describeError(codeRequest.error)} />}
      <Button
        label={t('signIn.email.submit')}
        isBusy={codeRequest.isPending}
        disabledReason={codeRequest.disabledReason}
        onPress={submitEmail}
      />
    </>
  );
}
