import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type SectionHeadingProps = {
  title: string;
  icon?: IconName;
  action?: { label: string; icon?: IconName; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({ title, icon, action, style }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      {icon && <Icon name={icon} size={sizes.icon.heading} color="brand" />}
      <AppText role="heading" aria-level={2} variant="section" color="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <PressableScale onPress={action.onPress} style={styles.action}>
          <Chip label={action.label} icon={action.icon} tone="brand" />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
