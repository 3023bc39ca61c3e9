import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { linkPaths } from '../../domain/links';
import { POINT_AMOUNTS } from '../../domain/points';
import { Button } from '../components/Common/Button';
import { FigureTile } from '../components/Common/FigureTile';
import { Notice } from '../components/Common/Notice';
import { QueryView } from '../components/Common/QueryView';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { SkeletonCards } from '../components/Common/SkeletonCards';
import { ReferralCodeCard } from '../components/Referral/ReferralCodeCard';
import { spacing } from '../constants/theme';
import { useAccount } from '../hooks/account/useAccount';
import { useOperationQuery } from '../hooks/api/useOperationQuery';
import type { ScreenProps } from '../navigation/types';
import { copyText } from '../services/clipboardService';
import { playHaptic } from '../services/hapticsService';
import { buildPublicLink } from '../services/publicLinks';
import { shareText } from '../services/shareService';
import { showErrorToast } from '../services/toastService';

export function ReferralScreen({ navigation }: ScreenProps<'Referral'>) {
  const { t } = useTranslation();
  const { referralCode: code } = useAccount();
  const summaryQuery = useOperationQuery('getReferralSummary', {});

  function shareInvitation() {
    const link = buildPublicLink(linkPaths.invitation(code));
    playHaptic('medium');
    shareText(t('referral.invitation', { code, link })).catch(() =>
      showErrorToast(t('common.shareFailed')),
    );
  }

  return (
    <Screen
      title={t('referral.title')}
      subtitle={t('referral.subtitle')}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody>
        <ReferralCodeCard code={code} />
        <View style={styles.row}>
          <Button
            variant="washed"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => void copyText(code)}
            style={styles.button}
          />
          <Button
            icon="share-social-outline"
            label={t('common.share')}
            onPress={shareInvitation}
            style={styles.button}
          />
        </View>
        <QueryView query={summaryQuery} skeleton={<SkeletonCards count={1} />} isInline>
          {({ referredCount: count }) => (
            <View style={styles.row}>
              <FigureTile
                gradient="lagoon"
                icon="people-outline"
                value={count}
                label={t('referral.joined', { count })}
              />
            </View>
          )}
        </QueryView>
        <Notice
          tone="points"
          icon="trophy-outline"
          message={t('referral.reward', { amount: POINT_AMOUNTS.referral })}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
