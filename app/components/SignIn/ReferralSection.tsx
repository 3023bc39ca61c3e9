import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SignInFlow } from '../../hooks/signIn/useSignIn';
import { describeError } from '../../services/errorMessages';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ReferralField } from './ReferralField';

type ReferralSectionProps = { flow: SignInFlow };

export function ReferralSection({ flow }: ReferralSectionProps) {
  const { t } = useTranslation();
  const { error, isPending, variables, disabledReason } = flow.verification;

  return (
    <>
      <AppText>{t('signIn.referral.intro')}</AppText>
      <ReferralField
        value={flow.referral}
        error={error ? describeError(error) : undefined}
        onChange={flow.setReferral}
        onSubmit={flow.verifyCode}
      />
      <View style={styles.actions}>
        <Button
          label={t('signIn.referral.submit')}
          isBusy={isPending && variables.referral !== ''}
          disabledReason={disabledReason}
          onPress={flow.verifyCode}
        />
        <Button
          variant="washed"
          label={t('signIn.referral.skip')}
          isBusy={isPending && variables.referral === ''}
          disabledReason={disabledReason}
          onPress={() => flow.verifyCode({ referral: '' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
