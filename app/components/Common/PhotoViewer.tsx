import { useTranslation } from 'react-i18next';

import { AppModal } from './AppModal';
import { PhotoPager, type PhotoPagerProps } from './PhotoPager';

type PhotoViewerProps = PhotoPagerProps & { isOpen: boolean };

export function PhotoViewer({ isOpen, ...pagerProps }: PhotoViewerProps) {
  const { t } = useTranslation();

  return (
    <AppModal
      isVisible={isOpen}
      label={t('common.photoViewer.title')}
      animationType="fade"
      onClose={pagerProps.onClose}
    >
      <PhotoPager {...pagerProps} />
    </AppModal>
  );
}
