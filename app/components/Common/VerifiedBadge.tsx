import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../../constants/theme';
import { Chip } from './Chip';
import { Icon } from './Icon';

type VerifiedBadgeProps = { variant?: 'shield' | 'chip'; size?: number };

export function VerifiedBadge({
  variant = 'shield',
  size = sizes.icon.inline,
}: VerifiedBadgeProps) {
  const { t } = useTranslation();
  const label = t('common.verified');

  if (variant === 'chip') return <Chip label={label} icon="shield-checkmark" tone="info" />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name="shield-checkmark" size={size} color="info" />
    </View>
  );
}
