import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/signIn/useCountdown';
import type { SignInFlow } from '../../hooks/signIn/useSignIn';
import { showToast } from '../../services/toastService';
import { Button } from '../Common/Button';

type ResendButtonProps = { codeRequest: SignInFlow['codeRequest'] };

export function ResendButton({ codeRequest }: ResendButtonProps) {
  const { t } = useTranslation();
  const seconds = useCountdown(codeRequest.resendAt);

  function resendCode() {
    codeRequest.mutate(codeRequest.recipient, {
      onSuccess: () => showToast(t('signIn.code.resent')),
    });
  }

  return (
    <Button
      variant="plain"
      size="compact"
      label={seconds > 0 ? t('signIn.code.resendCountdown', { seconds }) : t('signIn.code.resend')}
      disabled={seconds > 0}
      isBusy={codeRequest.isPending}
      disabledReason={codeRequest.disabledReason}
      onPress={resendCode}
    />
  );
}
