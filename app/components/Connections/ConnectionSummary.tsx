import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConnectionView } from '../../../domain/contract/connections';
import { spacing } from '../../constants/theme';
import { formatDayRange } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { PressableScale } from '../Common/PressableScale';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';

type ConnectionSummaryProps = Pick<ConnectionView, 'member' | 'nextTrip'>;

/** Shows `member` with `nextTrip` or the home city. A press opens the profile. */
export function ConnectionSummary({ member, nextTrip }: ConnectionSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = nextTrip
    ? t('connections.card.nextTrip', { city: nextTrip.city.name, dates: formatDayRange(nextTrip) })
    : t('connections.card.homeCity', { city: member.homeCity.name });

  return (
    <PressableScale
      accessibilityHint={t('common.openProfileHint')}
      onPress={() => navigation.navigate('Profile', { memberId: member.id })}
      style={styles.summary}
    >
      <MemberAvatar member={member} />
      <View style={styles.text}>
        <MemberName member={member} age={member.age} />
        <AppText variant="detail" color="hint">
          {detail}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
