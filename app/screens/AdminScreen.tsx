import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditLogList } from '../components/Admin/AuditLogList';
import { DecisionSheet } from '../components/Admin/DecisionSheet';
import { MemberSearchList } from '../components/Admin/MemberSearchList';
import { QueueCountStrip } from '../components/Admin/QueueCountStrip';
import { QueueList } from '../components/Admin/QueueList';
import { Screen } from '../components/Common/Screen';
import { UnderlineTabs } from '../components/Common/UnderlineTabs';
import { startAdminSync } from '../controllers/admin/adminSync';
import type { Decision } from '../controllers/admin/decisions';
import { useFormSheet } from '../hooks/admin/useFormSheet';
import { useOperationQuery } from '../hooks/api/useOperationQuery';
import type { ScreenProps } from '../navigation/types';

const TABS = ['profiles', 'idChecks', 'reports', 'feedback', 'members', 'log'] as const;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('profiles');
  const { data: counts } = useOperationQuery('getQueueCounts', {});
  // The sheet is rendered here because its card can leave the list while it is open.
  const { subject: decision, openSheet, sheetProps } = useFormSheet<Decision>();
  useEffect(() => startAdminSync(), []);

  const tabOptions = TABS.map((value) => ({
    value,
    label: t(`admin.tabs.${value}`),
    // The strip shows the other three counts.
    count: value === 'feedback' ? counts?.feedback : undefined,
  }));

  function renderTab() {
    if (tab === 'members') return <MemberSearchList />;
    if (tab === 'log') return <AuditLogList />;
    return <QueueList key={tab} queue={tab} onDecide={openSheet} />;
  }

  return (
    <Screen
      title={t('admin.title')}
      subtitle={t('admin.subtitle')}
      offlineDetail={t('admin.offline')}
      onBack={() => navigation.goBack()}
    >
      <QueueCountStrip counts={counts} onSelect={setTab} />
      <UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />
      {renderTab()}
      {decision && <DecisionSheet {...sheetProps} decision={decision} />}
    </Screen>
  );
}
