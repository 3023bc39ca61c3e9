import { useTranslation } from 'react-i18next';

import type { MemberSummary } from '../../../domain/contract/views';
import { useOutboxStore } from '../../stores/outboxStore';
import { Button } from '../Common/Button';
import { Chip } from '../Common/Chip';
import { Row } from '../Common/Row';
import { VerifiedBadge } from '../Common/VerifiedBadge';
import { MemberAvatar } from '../Members/MemberAvatar';

type RecipientRowProps = {
  member: MemberSummary;
  /** Set once the post has been queued for this member. */
  messageId: string | undefined;
  onSend: () => void;
};

const STATUS_CHIPS = {
  queued: { icon: 'time-outline', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  sent: { icon: 'checkmark', tone: 'success' },
} as const;

export function RecipientRow({ member, messageId, onSend }: RecipientRowProps) {
  const { t } = useTranslation();
  const status = useOutboxStore(({ messages }) => {
    const message = messages.find(({ id }) => id === messageId);
    if (!message) return 'sent';
    return message.isRefused ? 'refused' : 'queued';
  });

  return (
    <Row
      title={member.displayName}
      numberOfLines={1}
      leading={<MemberAvatar member={member} />}
      titleAccessory={member.isVerified && <VerifiedBadge />}
      trailing={
        messageId ? (
          <Chip {...STATUS_CHIPS[status]} label={t(`chat.statuses.${status}`)} />
        ) : (
          <Button
            label={t('common.send')}
            aria-label={t('chat.sendPost.sendTo', { name: member.displayName })}
            variant="washed"
            size="compact"
            onPress={onSend}
          />
        )
      }
    />
  );
}
