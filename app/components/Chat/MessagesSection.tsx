import { useTranslation } from 'react-i18next';

import type { MemberSummary } from '../../../domain/contract/views';
import { useMessageMenu } from '../../hooks/chat/useMessageMenu';
import { useTimeline } from '../../hooks/chat/useTimeline';
import { useSheetSubject } from '../../hooks/common/useSheetSubject';
import { QueryFallback } from '../Common/QueryFallback';
import { ScrollBody } from '../Common/ScrollBody';
import { MediaViewer } from '../Media/MediaViewer';
import { FirstMessageSection } from './FirstMessageSection';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { MessageMenuSheet } from './MessageMenuSheet';
import { MessageSkeleton } from './MessageSkeleton';

type MessagesSectionProps = {
  partnerId: string;
  /** Null while it is unknown, and for a deleted account. */
  partner: MemberSummary | null;
  canSend: boolean;
};

export function MessagesSection({ partnerId, partner, canSend }: MessagesSectionProps) {
  const { t } = useTranslation();
  const { query, items } = useTimeline(partnerId);
  const {
    menu,
    sheetProps: menuProps,
    openMenu,
  } = useMessageMenu({ canSend, canReport: partner !== null });
  const {
    subject: openImageKey,
    sheetProps: viewerProps,
    openSheet: openImage,
  } = useSheetSubject<string>();

  return (
    <>
      {items.length > 0 ? (
        <MessageList
          query={query}
          items={items}
          renderMessage={(item) => (
            <MessageBubble
              item={item}
              onOpenMenu={() => openMenu(item.message)}
              onOpenImage={openImage}
            />
          )}
        />
      ) : (
        <ScrollBody>
          <QueryFallback
            query={query}
            skeleton={<MessageSkeleton />}
            empty={canSend && <FirstMessageSection />}
          />
        </ScrollBody>
      )}
      {menu && <MessageMenuSheet {...menuProps} menu={menu} partner={partner} />}
      {openImageKey !== null && (
        <MediaViewer
          {...viewerProps}
          mediaKeys={[openImageKey]}
          getLabel={() => t('chat.kinds.image')}
        />
      )}
    </>
  );
}
