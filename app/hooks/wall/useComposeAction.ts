import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../common/useIsOnline';

/** The props of a button that opens the composer. */
export function useComposeAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return {
    label: t('wall.compose'),
    disabledReason: isOnline ? undefined : t('wall.offline.post'),
    onPress: () => navigation.navigate('Compose'),
  };
}
