import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/Common/EmptyState';
import { IconButton } from '../components/Common/IconButton';
import { QueryList } from '../components/Common/QueryList';
import { QueryView } from '../components/Common/QueryView';
import { Screen } from '../components/Common/Screen';
import { SectionHeading } from '../components/Common/SectionHeading';
import { Sheet } from '../components/Common/Sheet';
import { SkeletonRows } from '../components/Common/SkeletonRows';
import { EarningRulesSection } from '../components/Points/EarningRulesSection';
import { LedgerRow } from '../components/Points/LedgerRow';
import { PointsSkeleton } from '../components/Points/PointsSkeleton';
import { PointTotalsSection } from '../components/Points/PointTotalsSection';
import { spacing } from '../constants/layout';
import { usePoints } from '../hooks/points/usePoints';
import { useComposeAction } from '../hooks/wall/useComposeAction';
import type { ScreenProps } from '../navigation/types';

export function PointsScreen({ navigation }: ScreenProps<'Points'>) {
  const { t } = useTranslation();
  const { totalsQuery, ledgerQuery, rows } = usePoints();
  const composeAction = useComposeAction();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <Screen
      title={t('points.title')}
      subtitle={t('points.subtitle')}
      onBack={() => navigation.goBack()}
      actions={
        <IconButton
          icon="help"
          label={t('points.earning.title')}
          onPress={() => setIsHelpOpen(true)}
        />
      }
    >
      <QueryView query={totalsQuery} skeleton={<PointsSkeleton />}>
        {(totals) => (
          <QueryList
            query={ledgerQuery}
            items={rows}
            gap={0}
            keyExtractor={({ entry }) => entry.id}
            renderItem={({ item }) => <LedgerRow {...item} />}
            header={<PointTotalsSection totals={totals} />}
            skeleton={<SkeletonRows />}
            empty={
              <EmptyState
                icon="trophy-outline"
                tone="points"
                title={t('points.empty.title')}
                message={t('points.empty.message')}
                action={composeAction}
              />
            }
            footer={
              !ledgerQuery.hasNextPage && (
                <View style={styles.footer}>
                  <SectionHeading icon="sparkles-outline" title={t('points.earning.title')} />
                  <EarningRulesSection />
                </View>
              )
            }
          />
        )}
      </QueryView>
      <Sheet
        isOpen={isHelpOpen}
        title={t('points.earning.title')}
        onClose={() => setIsHelpOpen(false)}
      >
        <EarningRulesSection />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
