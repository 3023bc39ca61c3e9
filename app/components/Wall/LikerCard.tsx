import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { MemberSummary } from '../../../domain/contract/views';
import { sizes, spacing } from '../../constants/layout';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';

type LikerCardProps = { member: MemberSummary };

export function LikerCard({ member }: LikerCardProps) {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('Profile', { memberId: member.id })}
      style={styles.card}
    >
      <MemberAvatar member={member} />
      <View style={styles.name}>
        <MemberName member={member} />
      </View>
      <Icon name="chevron-forward" size={sizes.icon.inline} color="fieldBorder" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  name: { flex: 1 },
});
