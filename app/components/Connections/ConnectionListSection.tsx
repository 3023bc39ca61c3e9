import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ConnectionList } from '../../../domain/contract/connections';
import { useConnectionCounts } from '../../hooks/connections/useConnectionCounts';
import { useConnectionList } from '../../hooks/connections/useConnectionList';
import { useSheetSubject } from '../../hooks/common/useSheetSubject';
import { EmptyState } from '../Common/EmptyState';
import { QueryList } from '../Common/QueryList';
import { SkeletonCards } from '../Common/SkeletonCards';
import { ConnectionActions } from './ConnectionActions';
import { ConnectionCard } from './ConnectionCard';
import { ConnectionMenuSheet } from './ConnectionMenuSheet';
import type { NamedMember } from './memberSheetProps';

type ConnectionListSectionProps = { list: ConnectionList };

const EMPTY_ICONS = {
  incoming: 'mail-open-outline',
  outgoing: 'paper-plane-outline',
  connected: 'people-outline',
} as const;

export function ConnectionListSection({ list }: ConnectionListSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items, keepAcceptedItem } = useConnectionList(list);
  const menu = useSheetSubject<NamedMember>();
  const counts = useConnectionCounts();
  // `counts` includes a new connection before its card can be fetched.
  const isAwaitingItems = !counts || counts[list] > 0;

  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS[list]}
      title={t(`connections.empty.${list}.title`)}
      message={t(`connections.empty.${list}.message`)}
      action={{
        label: t('connections.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    />
  );

  return (
    <>
      <QueryList
        query={query}
        items={items}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => (
          <ConnectionCard connection={item} onOpenMenu={() => menu.openSheet(item.member)}>
            <ConnectionActions
              connection={item}
              list={list}
              onAccept={() => keepAcceptedItem(item)}
            />
          </ConnectionCard>
        )}
        skeleton={<SkeletonCards />}
        empty={isAwaitingItems ? <SkeletonCards /> : emptyState}
      />
      {menu.subject && <ConnectionMenuSheet {...menu.sheetProps} member={menu.subject} />}
    </>
  );
}
