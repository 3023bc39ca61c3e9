import { useTranslation } from 'react-i18next';

import { useComposeAction } from '../../hooks/wall/useComposeAction';
import type { FeedSelection } from '../../stores/feedStore';
import { EmptyState } from '../Common/EmptyState';
import { CATEGORY_STYLES } from './postCategories';

type FeedEmptyStateProps = { selection: FeedSelection };

export function FeedEmptyState({ selection: { category, city } }: FeedEmptyStateProps) {
  const { t } = useTranslation();
  const composeAction = useComposeAction();

  function getMessage() {
    if (city === 'mine') return t('wall.feed.empty.myCities');
    return city ? t('wall.feed.empty.city', { city: city.name }) : t('wall.feed.empty.everywhere');
  }

  return (
    <EmptyState
      icon={category ? CATEGORY_STYLES[category].icon : 'newspaper-outline'}
      title={t(`wall.feed.empty.titles.${category ?? 'all'}`)}
      message={getMessage()}
      action={composeAction}
    />
  );
}
