import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Appear } from '../Common/Appear';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';

export function AcceptedLabel() {
  const { t } = useTranslation();
  return (
    <Appear style={styles.label}>
      <Icon name="checkmark-circle" size={sizes.icon.heading} color="success" />
      <AppText variant="label" color="success" aria-live="polite">
        {t('connections.card.accepted')}
      </AppText>
    </Appear>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
