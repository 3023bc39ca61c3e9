import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberSummary } from '../../../domain/contract/views';
import { spacing } from '../../constants/theme';
import { useConnectionStatus } from '../../hooks/connections/useConnectionStatus';
import { Button } from '../Common/Button';
import { ConnectButton } from '../Connections/ConnectButton';
import { RequestNoteSheet } from '../Connections/RequestNoteSheet';

type ProfileActionsProps = { member: MemberSummary; isOwnProfile: boolean };

export function ProfileActions({ member, isOwnProfile }: ProfileActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useConnectionStatus(member.id);
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const isConnected = status.kind === 'connected';

  if (isOwnProfile) {
    return (
      <Button
        label={t('profile.edit')}
        icon="create-outline"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }

  return (
    <View style={styles.actions}>
      {status.kind === 'none' && (
        <Button
          label={t('profile.addNote')}
          variant="washed"
          onPress={() => setIsNoteSheetOpen(true)}
          style={styles.action}
        />
      )}
      <ConnectButton
        member={member}
        size="regular"
        style={isConnected ? styles.action : styles.wideAction}
      />
      {isConnected && (
        <Button
          label={t('connections.actions.message')}
          icon="chatbubble-outline"
          onPress={() =>
            navigation.navigate('Conversation', { memberId: member.id }, { pop: true })
          }
          style={styles.action}
        />
      )}
      <RequestNoteSheet
        member={member}
        isOpen={isNoteSheetOpen}
        onClose={() => setIsNoteSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  wideAction: { flexGrow: 4, flexBasis: 150 },
});
