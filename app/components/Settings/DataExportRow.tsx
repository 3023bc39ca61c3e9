import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/api/useAction';
import { callOperation } from '../../services/apiService';
import { exportJsonFile } from '../../services/jsonExportService';
import { Row } from '../Common/Row';

async function exportOwnData(): Promise<void> {
  await exportJsonFile('wayfellow-data.json', await callOperation('exportData', {}));
}

export function DataExportRow() {
  const { t } = useTranslation();
  const { mutate, isPending, disabledReason } = useAction(exportOwnData);

  return (
    <Row
      icon="download-outline"
      tone="info"
      title={t('settings.export.title')}
      subtitle={t(isPending ? 'settings.export.preparing' : 'settings.export.subtitle')}
      disabledReason={isPending ? t('settings.export.preparing') : disabledReason}
      onPress={() => mutate()}
    />
  );
}
