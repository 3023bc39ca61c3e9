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
          style={styles.secondary}
        />
      )}
      <ConnectButton member={member} size="regular" style={styles.primary} />
      {status.kind === 'connected' && (
        <Button
          label={t('connections.actions.message')}
          icon="chatbubble-outline"
          onPress={() =>
            navigation.navigate('Conversation', { memberId: member.id }, { pop: true })
          }
          style={styles.primary}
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
  primary: { flexGrow: 4, flexBasis: 150 },
  secondary: { flexGrow: 1 },
});
