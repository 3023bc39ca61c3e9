import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardMessage, requeueRefusedMessage } from '../../controllers/chat/outboxController';
import type { MessageAction, MessageMenu } from '../../hooks/chat/useMessageMenu';
import { copyText } from '../../services/clipboardService';
import { MenuSheet, type MenuAction } from '../Common/MenuSheet';
import type { SheetProps } from '../Common/Sheet';
import type { NamedMember } from '../Connections/memberSheetProps';
import { ReportSheet, type ReportSubject } from '../Safety/ReportSheet';

type MessageMenuSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  menu: MessageMenu;
  partner: NamedMember | null;
};

export function MessageMenuSheet({
  menu: { message, actionNames },
  partner,
  ...sheetProps
}: MessageMenuSheetProps) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const reportSubject: ReportSubject | null = partner && {
    member: partner,
    target: { type: 'message', memberId: partner.id, messageId: message.id },
  };

  const actions: Record<MessageAction, MenuAction> = {
    resend: {
      label: t('chat.menu.resend'),
      icon: 'refresh',
      onPress: () => requeueRefusedMessage(message.id),
    },
    copy: {
      label: t('common.copy'),
      icon: 'copy-outline',
      onPress: () => void copyText(message.body),
    },
    report: {
      label: t('chat.menu.report'),
      icon: 'flag-outline',
      onPress: () => setIsReporting(true),
    },
    discard: {
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => void discardMessage(message.id),
    },
  };

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={t(message.status === 'refused' ? 'chat.menu.refusedTitle' : 'chat.menu.title')}
        actions={actionNames.map((name) => actions[name])}
      />
      <ReportSheet
        subject={isReporting ? reportSubject : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
