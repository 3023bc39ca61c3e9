import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { title?: string; message?: string; onRetry?: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
