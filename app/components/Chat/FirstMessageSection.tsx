import { useTranslation } from 'react-i18next';

import { EmptyState } from '../Common/EmptyState';
import { Notice } from '../Common/Notice';

export function FirstMessageSection() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        tone="success"
        title={t('chat.firstMessage.title')}
        message={t('chat.firstMessage.message')}
      />
      <Notice
        icon="shield-checkmark-outline"
        title={t('chat.safetyTip.title')}
        message={t('chat.safetyTip.message')}
      />
    </>
  );
}
