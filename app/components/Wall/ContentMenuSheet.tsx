import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberSummary } from '../../../domain/contract/views';
import { useAccount } from '../../hooks/account/useAccount';
import { useDeleteContent, type ContentTarget } from '../../hooks/wall/useDeleteContent';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import { MenuSheet, type MenuAction } from '../Common/MenuSheet';
import type { SheetProps } from '../Common/Sheet';
import { BlockSheet } from '../Connections/BlockSheet';
import { ReportSheet } from '../Safety/ReportSheet';

type ContentMenuSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  target: ContentTarget;
  author: MemberSummary;
  onEdit: () => void;
  /** Called after `target` is deleted or `author` is blocked. */
  onRemoved?: () => void;
};

/** The menu of a post or a comment, with the sheets that its actions open. */
export function ContentMenuSheet({
  target,
  author,
  onEdit,
  onRemoved,
  ...menuProps
}: ContentMenuSheetProps) {
  const { t } = useTranslation();
  const isOwn = useAccount().id === author.id;
  const [activeSheet, setActiveSheet] = useState<'delete' | 'report' | 'block' | null>(null);
  const closeActiveSheet = () => setActiveSheet(null);
  const deletion = useDeleteContent(() => {
    closeActiveSheet();
    onRemoved?.();
  });

  const authorActions: MenuAction[] = [
    { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => setActiveSheet('delete'),
    },
  ];
  const readerActions: MenuAction[] = [
    {
      label: t('connections.actions.report'),
      icon: 'flag-outline',
      onPress: () => setActiveSheet('report'),
    },
    {
      label: t('connections.actions.block'),
      icon: 'ban-outline',
      tone: 'danger',
      onPress: () => setActiveSheet('block'),
    },
  ];

  return (
    <>
      <MenuSheet
        {...menuProps}
        title={t(`wall.menu.${target.type}.title`)}
        actions={isOwn ? authorActions : readerActions}
      />
      <ConfirmSheet
        isOpen={activeSheet === 'delete'}
        title={t(`wall.menu.${target.type}.deleteTitle`)}
        message={t(`wall.menu.${target.type}.deleteMessage`)}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isPending}
        disabledReason={deletion.disabledReason}
        onConfirm={() => deletion.mutate(target)}
        onClose={closeActiveSheet}
      />
      <ReportSheet
        subject={activeSheet === 'report' ? { target, member: author } : null}
        onClose={closeActiveSheet}
        onBlocked={onRemoved}
      />
      <BlockSheet
        member={author}
        isOpen={activeSheet === 'block'}
        onClose={closeActiveSheet}
        onBlocked={onRemoved}
      />
    </>
  );
}
