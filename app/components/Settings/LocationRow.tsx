import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/settings/usePermission';
import { Row } from '../Common/Row';

export function LocationRow() {
  const { t } = useTranslation();
  const { state = 'undetermined', changePermission } = usePermission('location');

  return (
    <Row
      icon="location-outline"
      tone="success"
      title={t('settings.location.title')}
      subtitle={t(`settings.location.${state}`)}
      onPress={changePermission}
    />
  );
}
