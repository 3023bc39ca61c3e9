import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '../../../domain/contract/discover';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Chip } from '../Common/Chip';
import { PressableScale } from '../Common/PressableScale';
import { ConnectButton } from '../Connections/ConnectButton';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';
import { MatchReasonText } from './MatchReasonText';
import { OverlapDetails } from './OverlapDetails';

type MatchCardProps = { match: Match };

/** Memoized because the list renders again whenever a refetch starts or ends. */
export const MatchCard = memo(function MatchCard({ match }: MatchCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, localCity, reason } = match;

  return (
    <Card role="article" aria-label={member.displayName} style={styles.card}>
      <PressableScale
        accessibilityHint={t('common.openProfileHint')}
        onPress={() => navigation.navigate('Profile', { memberId: member.id })}
        style={styles.summary}
      >
        <MemberAvatar member={member} size={sizes.avatar.card} shape="rounded" />
        <View style={styles.details}>
          <MemberName member={member} age={member.age} variant="section" />
          {localCity ? (
            <>
              <AppText variant="detail" color="hint">
                {localCity.name}
              </AppText>
              <Chip
                icon="home"
                tone="success"
                label={t('discover.card.livesHere')}
                style={styles.localChip}
              />
            </>
          ) : (
            <OverlapDetails match={match} />
          )}
        </View>
      </PressableScale>
      <View style={styles.footer}>
        <View style={styles.reason}>
          <MatchReasonText reason={reason} />
        </View>
        <ConnectButton member={member} style={styles.button} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1 },
  localChip: { marginTop: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  reason: { flexGrow: 1, flexBasis: 110 },
  button: { maxWidth: '100%' },
});
