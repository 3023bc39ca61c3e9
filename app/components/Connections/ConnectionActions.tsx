import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  ConnectionAction,
  ConnectionList,
  ConnectionView,
} from '../../../domain/contract/connections';
import { spacing } from '../../constants/theme';
import { useConnectionAction } from '../../hooks/connections/useConnectionAction';
import { useConnectionStatus } from '../../hooks/connections/useConnectionStatus';
import { formatDate } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { AcceptedLabel } from './AcceptedLabel';
import { MemberActionButton } from './MemberActionButton';

type ConnectionActionsProps = {
  connection: ConnectionView;
  list: ConnectionList;
  onAccept: () => void;
};

export function ConnectionActions({ connection, list, onAccept }: ConnectionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, updatedAt } = connection;
  const status = useConnectionStatus(member.id);
  const { mutate, isPending, variables, disabledReason } = useConnectionAction();
  const sendAction = (action: ConnectionAction) => mutate({ memberId: member.id, action });

  if (status.kind === 'incoming') {
    return (
      <View style={styles.actions}>
        <MemberActionButton
          member={member}
          label={t('connections.actions.decline')}
          tone="neutral"
          disabledReason={disabledReason}
          onPress={() => sendAction('decline')}
          style={styles.fill}
        />
        <MemberActionButton
          member={member}
          label={t('connections.actions.accept')}
          icon="checkmark"
          disabledReason={disabledReason}
          onPress={() => {
            onAccept();
            sendAction('accept');
          }}
          style={styles.fill}
        />
      </View>
    );
  }

  return (
    <View style={styles.actions}>
      {list === 'incoming' ? (
        <AcceptedLabel />
      ) : (
        <AppText variant="detail" color="hint" style={styles.fill}>
          {t(`connections.card.since.${list}`, { date: formatDate(updatedAt) })}
        </AppText>
      )}
      {list === 'outgoing' ? (
        <MemberActionButton
          member={member}
          label={t('common.cancel')}
          tone="neutral"
          disabledReason={disabledReason}
          onPress={() => sendAction('cancel')}
        />
      ) : (
        <MemberActionButton
          member={member}
          label={t('connections.actions.message')}
          icon="chatbubble-outline"
          // The conversation exists only once the server has stored the acceptance.
          isBusy={isPending && variables.memberId === member.id}
          onPress={() => navigation.navigate('Conversation', { memberId: member.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
