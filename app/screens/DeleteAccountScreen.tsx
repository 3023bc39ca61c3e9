import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Common/Button';
import { ConfirmSheet } from '../components/Common/ConfirmSheet';
import { Panel } from '../components/Common/Panel';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { LegalSections } from '../components/Legal/LegalSections';
import { DataExportRow } from '../components/Settings/DataExportRow';
import { signOut } from '../controllers/session/sessionController';
import { useOperationMutation } from '../hooks/api/useOperationMutation';
import type { ScreenProps } from '../navigation/types';
import { showToast } from '../services/toastService';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOperationMutation('deleteAccount', {
    onSuccess: async () => {
      await signOut();
      showToast(t('settings.deletion.done'));
    },
  });

  return (
    <Screen
      title={t('legal.documents.deletion.title')}
      subtitle={t('legal.documents.deletion.subtitle')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          tone="danger"
          label={t('settings.deletion.action')}
          disabledReason={deletion.disabledReason}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollBody>
        <LegalSections sections={['deletionNow', 'deletionLater', 'deletionKept']} />
        <Panel>
          <DataExportRow />
        </Panel>
      </ScrollBody>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        isBusy={deletion.isPending}
        disabledReason={deletion.disabledReason}
        onConfirm={() => deletion.mutate({})}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
