import { useTranslation } from 'react-i18next';

import { useNotificationSettings } from '../../hooks/settings/useNotificationSettings';
import { usePermission } from '../../hooks/settings/usePermission';
import { Panel } from '../Common/Panel';
import { QueryView } from '../Common/QueryView';
import { Row } from '../Common/Row';
import { SectionHeading } from '../Common/SectionHeading';
import { SkeletonRows } from '../Common/SkeletonRows';
import { SwitchRow } from '../Common/SwitchRow';

const SWITCHES = [
  { setting: 'connections', icon: 'people-outline', tone: 'brand' },
  { setting: 'messages', icon: 'chatbubbles-outline', tone: 'info' },
  { setting: 'comments', icon: 'newspaper-outline', tone: 'points' },
] as const;

export function NotificationsSection() {
  const { t } = useTranslation();
  const { query, updateSettings, disabledReason } = useNotificationSettings();
  const permission = usePermission('notifications');

  return (
    <>
      <SectionHeading icon="notifications-outline" title={t('settings.notifications.title')} />
      <QueryView query={query} skeleton={<SkeletonRows count={SWITCHES.length} />} isInline>
        {(settings) => (
          <Panel>
            {permission.state && permission.state !== 'granted' && (
              <Row
                icon="notifications-off-outline"
                tone="warning"
                title={t('settings.notifications.allow')}
                subtitle={t('settings.notifications.notAllowed')}
                onPress={permission.changePermission}
              />
            )}
            {SWITCHES.map(({ setting, ...disc }) => (
              <SwitchRow
                key={setting}
                {...disc}
                title={t(`settings.notifications.${setting}`)}
                value={settings[setting]}
                disabledReason={disabledReason}
                onChange={(isEnabled) => updateSettings({ [setting]: isEnabled })}
              />
            ))}
          </Panel>
        )}
      </QueryView>
    </>
  );
}
