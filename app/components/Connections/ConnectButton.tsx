import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ConnectionAction } from '../../../domain/contract/connections';
import { spacing } from '../../constants/theme';
import { useConnectionAction } from '../../hooks/connections/useConnectionAction';
import { useConnectionStatus } from '../../hooks/connections/useConnectionStatus';
import { useSheetSubject } from '../../hooks/common/useSheetSubject';
import { formatDate } from '../../utils/formatDates';
import type { ButtonProps } from '../Common/Button';
import { CancelRequestSheet } from './CancelRequestSheet';
import { ConnectionMenuSheet } from './ConnectionMenuSheet';
import { MemberActionButton } from './MemberActionButton';
import type { NamedMember } from './memberSheetProps';

type ConnectButtonProps = {
  member: NamedMember;
  /** `regular` fills the width, and adds Decline to an incoming request. */
  size?: 'compact' | 'regular';
  style?: StyleProp<ViewStyle>;
};

export function ConnectButton({ member, size = 'compact', style }: ConnectButtonProps) {
  const { t } = useTranslation();
  const status = useConnectionStatus(member.id);
  const { mutate, disabledReason } = useConnectionAction();
  // A list can recycle this button for another member while one of its sheets is open.
  const cancelSheet = useSheetSubject<NamedMember>();
  const menuSheet = useSheetSubject<NamedMember>();
  const isRegular = size === 'regular';
  const sendAction = (action: ConnectionAction) => mutate({ memberId: member.id, action });

  function getStatusProps(): ButtonProps {
    const primaryProps = { variant: isRegular ? 'filled' : 'washed', disabledReason } as const;
    switch (status.kind) {
      case 'none':
        return {
          ...primaryProps,
          label: t('connections.actions.connect'),
          icon: 'person-add-outline',
          onPress: () => sendAction('request'),
        };
      case 'cooldown':
        return {
          label: t('connections.cooldown.label', { date: formatDate(status.endsAt) }),
          disabledReason: t('connections.cooldown.reason', { date: formatDate(status.endsAt) }),
          onPress: () => sendAction('request'),
        };
      case 'incoming':
        return {
          ...primaryProps,
          label: t('connections.actions.accept'),
          icon: 'checkmark',
          onPress: () => sendAction('accept'),
        };
      case 'outgoing':
        return {
          label: t('connections.status.requested'),
          icon: 'time-outline',
          tone: 'warning',
          onPress: () => cancelSheet.openSheet(member),
        };
      case 'connected':
        return {
          label: t('connections.status.connected'),
          icon: 'checkmark-circle',
          tone: 'success',
          onPress: () => menuSheet.openSheet(member),
        };
    }
  }

  const sharedProps = { member, size, style: styles[size] };
  return (
    <View style={[styles.buttons, style]}>
      {isRegular && status.kind === 'incoming' && (
        <MemberActionButton
          {...sharedProps}
          label={t('connections.actions.decline')}
          tone="neutral"
          disabledReason={disabledReason}
          onPress={() => sendAction('decline')}
        />
      )}
      <MemberActionButton {...sharedProps} {...getStatusProps()} />
      {cancelSheet.subject && (
        <CancelRequestSheet {...cancelSheet.sheetProps} member={cancelSheet.subject} />
      )}
      {menuSheet.subject && (
        <ConnectionMenuSheet {...menuSheet.sheetProps} member={menuSheet.subject} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  compact: { flexShrink: 1 },
  regular: { flex: 1 },
});
