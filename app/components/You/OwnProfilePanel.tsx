import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeAge } from '../../../domain/days';
import { sizes, spacing } from '../../constants/theme';
import { useAccount, useOwnProfile } from '../../hooks/account/useAccount';
import { getToday } from '../../utils/formatDates';
import { formatCityWithCountry } from '../../utils/trips/tripLabels';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Chip } from '../Common/Chip';
import { Panel } from '../Common/Panel';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';

export function OwnProfilePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, verification } = useAccount();
  const { displayName, photoKeys, birthDate, homeCity, openToLocals } = useOwnProfile();
  const member = {
    id,
    displayName,
    photoKey: photoKeys[0] ?? null,
    isVerified: verification === 'verified',
  };

  return (
    <Panel variant="form">
      <View style={styles.identity}>
        <MemberAvatar member={member} size={sizes.avatar.card} />
        <View style={styles.details}>
          <MemberName member={member} age={computeAge(birthDate, getToday())} variant="figure" />
          <AppText variant="detail" color="hint">
            {formatCityWithCountry(homeCity)}
          </AppText>
          {openToLocals && (
            <Chip tone="success" size="compact" icon="home" label={t('you.meetsVisitors')} />
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="washed"
          size="compact"
          tone="neutral"
          label={t('you.viewProfile')}
          onPress={() => navigation.navigate('Profile', { memberId: id })}
          style={styles.action}
        />
        <Button
          variant="washed"
          size="compact"
          label={t('you.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
