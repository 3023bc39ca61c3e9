import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONNECTION_LISTS } from '../../domain/contract/connections';
import { Screen } from '../components/Common/Screen';
import { Segments } from '../components/Common/Segments';
import { ConnectionListSection } from '../components/Connections/ConnectionListSection';
import { spacing } from '../constants/theme';
import { useConnectionCounts } from '../hooks/connections/useConnectionCounts';
import { usePrefetchConnectionLists } from '../hooks/connections/usePrefetchConnectionLists';
import { useSelectedList } from '../hooks/connections/useSelectedList';
import type { TabScreenProps } from '../navigation/types';

export function ConnectionsScreen({ navigation, route }: TabScreenProps<'Connections'>) {
  const { t } = useTranslation();
  const counts = useConnectionCounts();
  const selectedList = useSelectedList({ navigation, route });
  usePrefetchConnectionLists();

  return (
    <Screen icon="people" title={t('connections.title')} subtitle={t('connections.subtitle')}>
      <View style={styles.segments}>
        <Segments
          options={CONNECTION_LISTS.map((list) => ({
            value: list,
            label: t(`connections.lists.${list}`),
            count: counts?.[list],
          }))}
          value={selectedList}
          onChange={(list) => navigation.setParams({ list })}
        />
      </View>
      <ConnectionListSection key={selectedList} list={selectedList} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { padding: spacing.page, paddingBottom: spacing.xs },
});
