import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shadows } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { Appear } from '../Common/Appear';
import { Button, type ButtonProps } from '../Common/Button';

type NewPostsPillProps = Pick<ButtonProps, 'isBusy' | 'onPress'>;

/** Floats over the feed, so that it shifts nothing when it appears. */
export function NewPostsPill(buttonProps: NewPostsPillProps) {
  const { t } = useTranslation();
  const label = t('wall.feed.newPosts');
  useAnnouncement(label);

  return (
    <Appear style={styles.overlay}>
      <Button {...buttonProps} label={label} icon="arrow-up" size="compact" style={styles.pill} />
    </Appear>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.xl, alignSelf: 'center' },
  pill: { ...shadows.floating, borderRadius: radii.pill },
});
