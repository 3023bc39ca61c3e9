import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { linkPaths } from '../../../domain/links';
import { buildPublicLink } from '../../services/publicLinks';
import { shareText } from '../../services/shareService';
import { showErrorToast } from '../../services/toastService';
import { SendPostSheet } from '../Chat/SendPostSheet';
import { MenuSheet, type MenuAction } from '../Common/MenuSheet';
import type { SheetProps } from '../Common/Sheet';

type SharePostSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & { postId: string };

export function SharePostSheet({ postId, ...sheetProps }: SharePostSheetProps) {
  const { t } = useTranslation();
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  const link = buildPublicLink(linkPaths.post(postId));

  const actions: MenuAction[] = [
    {
      label: t('wall.share.send'),
      description: t('wall.share.sendDescription'),
      icon: 'paper-plane-outline',
      onPress: () => setIsSendSheetOpen(true),
    },
    {
      label: t('wall.share.link'),
      description: t('wall.share.linkDescription'),
      icon: 'share-outline',
      onPress: () => void shareText(link).catch(() => showErrorToast(t('common.shareFailed'))),
    },
  ];

  return (
    <>
      <MenuSheet {...sheetProps} title={t('wall.share.title')} actions={actions} />
      <SendPostSheet
        postId={postId}
        isOpen={isSendSheetOpen}
        onClose={() => setIsSendSheetOpen(false)}
      />
    </>
  );
}
