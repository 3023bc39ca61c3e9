import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function OfflineState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}
