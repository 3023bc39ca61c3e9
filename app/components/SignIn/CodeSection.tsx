import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OperationError } from '../../../domain/errors';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/signInCodes';
import { spacing } from '../../constants/theme';
import type { SignInFlow } from '../../hooks/signIn/useSignIn';
import { describeError } from '../../services/errorMessages';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

type CodeSectionProps = { flow: SignInFlow };

/** Without `retryAfterSeconds`, the limit applies to this code only and a resend lifts it. */
function isCodeExhausted(error: Error): boolean {
  if (!(error instanceof OperationError)) return false;
  const { reason, retryAfterSeconds } = error.details;
  return reason === 'tooManyAttempts' && retryAfterSeconds === undefined;
}

export function CodeSection({ flow }: CodeSectionProps) {
  const { t } = useTranslation();
  const { codeRequest, verification } = flow;

  function changeCode(code: string) {
    if (verification.isPending) return;
    flow.setCode(code);
    if (code.length === SIGN_IN_CODE_LENGTH) flow.verifyCode({ code });
    else verification.reset();
  }

  function getErrorMessage() {
    const error = codeRequest.error ?? verification.error;
    if (!error) return undefined;
    return isCodeExhausted(error) ? t('signIn.code.exhausted') : describeError(error);
  }

  return (
    <>
      <View>
        <AppText>{t('signIn.code.intro')}</AppText>
        <AppText color="heading" isBold>
          {codeRequest.recipient}
        </AppText>
      </View>
      <CodeField value={flow.code} error={getErrorMessage()} onChange={changeCode} />
      <Button
        label={t('signIn.code.submit')}
        isBusy={verification.isPending}
        disabled={flow.code.length < SIGN_IN_CODE_LENGTH}
        disabledReason={verification.disabledReason}
        onPress={flow.verifyCode}
      />
      <View style={styles.links}>
        <Button
          variant="plain"
          size="compact"
          label={t('signIn.code.changeEmail')}
          onPress={flow.showEmailStep}
        />
        <ResendButton key={codeRequest.resendAt} codeRequest={codeRequest} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.sm,
  },
});
