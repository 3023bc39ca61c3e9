import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { MemberSummary } from '../../../domain/contract/views';
import type { ScreenProps } from '../../navigation/types';
import { Row } from '../Common/Row';
import { VerifiedBadge } from '../Common/VerifiedBadge';
import { MemberAvatar } from '../Members/MemberAvatar';

type MemberLinkRowProps = { member: MemberSummary; subtitle?: string };

export function MemberLinkRow({ member, subtitle }: MemberLinkRowProps) {
  const navigation = useNavigation<ScreenProps<'Admin'>['navigation']>();
  return (
    <Row
      subtitle={subtitle}
      title={member.displayName}
      titleAccessory={member.isVerified && <VerifiedBadge />}
      leading={<MemberAvatar member={member} />}
      numberOfLines={1}
      onPress={() => navigation.push('AdminMember', { memberId: member.id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
