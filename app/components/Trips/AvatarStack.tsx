import { StyleSheet, View } from 'react-native';

import type { MemberSummary } from '../../../domain/contract/views';
import { spacing } from '../../constants/theme';
import { MemberAvatar } from '../Members/MemberAvatar';

type AvatarStackProps = { members: MemberSummary[] };

const AVATAR_SIZE = 28;

export function AvatarStack({ members }: AvatarStackProps) {
  if (members.length === 0) return null;

  return (
    <View style={styles.stack}>
      {members.map((member, index) => (
        <MemberAvatar
          key={member.id}
          member={member}
          size={AVATAR_SIZE}
          hasRing
          style={index > 0 && styles.overlapping}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingHorizontal: spacing.xxs },
  overlapping: { marginStart: -6 },
});
