import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../../hooks/connections/useConnectionStatus';
import { MenuSheet, type MenuAction } from '../Common/MenuSheet';
import { ReportSheet, type ReportSubject } from '../Safety/ReportSheet';
import { BlockSheet } from './BlockSheet';
import { DisconnectSheet } from './DisconnectSheet';
import type { MemberSheetProps } from './memberSheetProps';

type ConnectionMenuSheetProps = MemberSheetProps & { hasMessageAction?: boolean };

export function ConnectionMenuSheet({
  member,
  hasMessageAction = true,
  isOpen,
  onClose,
}: ConnectionMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useConnectionStatus(member.id).kind === 'connected';
  const [nextSheet, setNextSheet] = useState<'disconnect' | 'report' | 'block' | null>(null);
  const closeNextSheet = () => setNextSheet(null);
  const reportSubject: ReportSubject = { member, target: { type: 'user', memberId: member.id } };

  const messageAction: MenuAction = {
    label: t('connections.actions.message'),
    icon: 'chatbubble-outline',
    onPress: () => navigation.navigate('Conversation', { memberId: member.id }, { pop: true }),
  };
  const disconnectAction: MenuAction = {
    label: t('connections.actions.disconnect'),
    icon: 'person-remove-outline',
    onPress: () => setNextSheet('disconnect'),
  };
  const connectedActions = hasMessageAction
    ? [messageAction, disconnectAction]
    : [disconnectAction];
  const safetyActions: MenuAction[] = [
    {
      label: t('connections.actions.report'),
      icon: 'flag-outline',
      onPress: () => setNextSheet('report'),
    },
    {
      label: t('connections.actions.block'),
      icon: 'ban-outline',
      tone: 'danger',
      onPress: () => setNextSheet('block'),
    },
  ];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={member.displayName}
        actions={isConnected ? [...connectedActions, ...safetyActions] : safetyActions}
        onClose={onClose}
      />
      <DisconnectSheet
        member={member}
        isOpen={nextSheet === 'disconnect'}
        onClose={closeNextSheet}
      />
      <ReportSheet
        subject={nextSheet === 'report' ? reportSubject : null}
        onClose={closeNextSheet}
      />
      <BlockSheet member={member} isOpen={nextSheet === 'block'} onClose={closeNextSheet} />
    </>
  );
}
