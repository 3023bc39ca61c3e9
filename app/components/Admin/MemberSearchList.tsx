import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMemberSearch } from '../../hooks/admin/useMemberSearch';
import { Card } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { QueryList } from '../Common/QueryList';
import { SkeletonRows } from '../Common/SkeletonRows';
import { SearchField } from '../Pickers/SearchField';
import { toMemberSummary } from './adminLabels';
import { MemberChips } from './MemberChips';
import { MemberLinkRow } from './MemberLinkRow';

export function MemberSearchList() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { query, items } = useMemberSearch(text);

  return (
    <QueryList
      query={query}
      items={items}
      gap={spacing.sm}
      header={<SearchField label={t('admin.members.search')} value={text} onChangeText={setText} />}
      keyExtractor={(member) => member.id}
      renderItem={({ item: member }) => (
        <Card style={styles.card}>
          <MemberLinkRow member={toMemberSummary(member)} subtitle={member.email} />
          <MemberChips member={member} />
        </Card>
      )}
      skeleton={<SkeletonRows />}
      empty={
        <EmptyState
          icon="search"
          title={t('admin.empty.members.title')}
          message={t('admin.empty.members.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
