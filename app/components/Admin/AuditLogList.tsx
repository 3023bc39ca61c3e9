import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/api/usePagedQuery';
import { EmptyState } from '../Common/EmptyState';
import { QueryList } from '../Common/QueryList';
import { SkeletonRows } from '../Common/SkeletonRows';
import { AuditLogCard } from './AuditLogCard';

export function AuditLogList() {
  const { t } = useTranslation();
  const { query, items } = usePagedQuery('listAdminActions', {});

  return (
    <QueryList
      query={query}
      items={items}
      gap={spacing.sm}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <AuditLogCard entry={item} />}
      skeleton={<SkeletonRows />}
      empty={
        <EmptyState
          icon="document-text"
          title={t('admin.empty.log.title')}
          message={t('admin.empty.log.message')}
        />
      }
    />
  );
}
