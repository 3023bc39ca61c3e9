import { useTranslation } from 'react-i18next';

import { Button } from '../Common/Button';
import { Sheet, type SheetProps } from '../Common/Sheet';
import { RecipientListSection } from './RecipientListSection';

type SendPostSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & { postId: string };

export function SendPostSheet({ postId, ...sheetProps }: SendPostSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      tall
      title={t('chat.sendPost.title')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <RecipientListSection postId={postId} />
    </Sheet>
  );
}
