import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../components/Common/Chip';
import { Panel } from '../components/Common/Panel';
import { Row } from '../components/Common/Row';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { SectionHeading } from '../components/Common/SectionHeading';
import { DataExportRow } from '../components/Settings/DataExportRow';
import { LocationRow } from '../components/Settings/LocationRow';
import { NotificationsSection } from '../components/Settings/NotificationsSection';
import { SignOutSheet } from '../components/Settings/SignOutSheet';
import { useAccount } from '../hooks/account/useAccount';
import { useCapabilities } from '../hooks/account/useCapabilities';
import type { ScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { hasPush } = useCapabilities();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()}>
      <ScrollBody>
        {hasPush && <NotificationsSection />}

        <SectionHeading icon="lock-closed-outline" title={t('settings.sections.privacy')} />
        <Panel>
          <LocationRow />
          <Row
            icon="ban-outline"
            tone="warning"
            title={t('connections.blocked.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <DataExportRow />
        </Panel>

        <SectionHeading icon="phone-portrait-outline" title={t('settings.sections.app')} />
        <Panel>
          <Row
            icon="help-buoy-outline"
            tone="brand"
            title={t('settings.feedback')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <Row
            icon="moon-outline"
            tone="points"
            title={t('settings.theme')}
            trailing={<Chip tone="neutral" label={t('settings.comingSoon')} />}
          />
          <Row
            icon="information-circle-outline"
            tone="info"
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Panel>

        <SectionHeading icon="person-circle-outline" title={t('settings.sections.account')} />
        <Panel>
          <Row
            icon="log-out-outline"
            tone="neutral"
            title={t('settings.signOut.action')}
            subtitle={email}
            onPress={() => setIsSignOutOpen(true)}
          />
          <Row
            icon="trash-outline"
            tone="danger"
            title={t('legal.documents.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Panel>
      </ScrollBody>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
