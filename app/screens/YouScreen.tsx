import { useTranslation } from 'react-i18next';

import { POINT_AMOUNTS } from '../../domain/points';
import { GradientBanner } from '../components/Common/GradientBanner';
import { Panel } from '../components/Common/Panel';
import { Row } from '../components/Common/Row';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { OwnProfilePanel } from '../components/You/OwnProfilePanel';
import { useAccount } from '../hooks/account/useAccount';
import { useCapabilities } from '../hooks/account/useCapabilities';
import { useOperationQuery } from '../hooks/api/useOperationQuery';
import { useRefetchOnFocus } from '../hooks/api/useRefetchOnFocus';
import { useUpcomingTrips } from '../hooks/trips/useUpcomingTrips';
import type { TabScreenProps } from '../navigation/types';
import { formatDayRange } from '../utils/formatDates';

export function YouScreen({ navigation }: TabScreenProps<'You'>) {
  const { t } = useTranslation();
  const { role, verification } = useAccount();
  const { hasMedia } = useCapabilities();
  const nextTrip = useUpcomingTrips().data?.[0];
  const pointTotals = useOperationQuery('getPointTotals', {}).data;
  useRefetchOnFocus('getPointTotals');

  return (
    <Screen icon="person-circle" title={t('navigation.tabs.you')} subtitle={t('you.subtitle')}>
      <ScrollBody>
        <OwnProfilePanel />
        <GradientBanner
          gradient="sea"
          icon="airplane-outline"
          title={t('trips.title')}
          subtitle={
            nextTrip
              ? t('you.trips.next', { city: nextTrip.city.name, dates: formatDayRange(nextTrip) })
              : t('you.trips.subtitle')
          }
          onPress={() => navigation.navigate('MyTrips')}
        />
        <GradientBanner
          gradient="dusk"
          icon="trophy-outline"
          title={t('points.title')}
          subtitle={
            pointTotals?.total
              ? t('you.points.total', { total: pointTotals.total })
              : t('points.subtitle')
          }
          onPress={() => navigation.navigate('Points')}
        />
        <GradientBanner
          gradient="clay"
          icon="gift-outline"
          title={t('referral.title')}
          subtitle={t('you.referral', { amount: POINT_AMOUNTS.referral })}
          onPress={() => navigation.navigate('Referral')}
        />
        <Panel>
          <Row
            icon="bookmark-outline"
            tone="brand"
            title={t('wall.saved.title')}
            onPress={() => navigation.navigate('SavedPosts')}
          />
          {hasMedia && (
            <Row
              icon="shield-checkmark-outline"
              tone="info"
              title={t('verification.title')}
              subtitle={t(`you.verification.${verification}`)}
              onPress={() => navigation.navigate('Verification')}
            />
          )}
          <Row
            icon="settings-outline"
            tone="neutral"
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          {role === 'admin' && (
            <Row
              icon="key-outline"
              tone="points"
              title={t('admin.title')}
              onPress={() => navigation.navigate('Admin')}
            />
          )}
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
