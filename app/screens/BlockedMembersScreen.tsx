import { useTranslation } from 'react-i18next';

import type { BlockedMemberView } from '../../domain/contract/connections';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryList } from '../components/Common/QueryList';
import { Screen } from '../components/Common/Screen';
import { SkeletonRows } from '../components/Common/SkeletonRows';
import { BlockedMemberCard } from '../components/Connections/BlockedMemberCard';
import { UnblockSheet } from '../components/Connections/UnblockSheet';
import { spacing } from '../constants/theme';
import { usePagedQuery } from '../hooks/api/usePagedQuery';
import { useSheetSubject } from '../hooks/common/useSheetSubject';
import type { ScreenProps } from '../navigation/types';

export function BlockedMembersScreen({ navigation }: ScreenProps<'BlockedMembers'>) {
  const { t } = useTranslation();
  const { query, items } = usePagedQuery('listBlockedMembers', {});
  const { subject, sheetProps, openSheet } = useSheetSubject<BlockedMemberView>();

  return (
    <Screen
      title={t('connections.blocked.title')}
      subtitle={t('connections.blocked.subtitle')}
      onBack={() => navigation.goBack()}
    >
      <QueryList
        query={query}
        items={items}
        gap={spacing.sm}
        keyExtractor={({ memberId }) => memberId}
        renderItem={({ item }) => (
          <BlockedMemberCard block={item} onUnblock={() => openSheet(item)} />
        )}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('connections.blocked.empty.title')}
            message={t('connections.blocked.empty.message')}
          />
        }
      />
      {subject && <UnblockSheet {...sheetProps} block={subject} />}
    </Screen>
  );
}
