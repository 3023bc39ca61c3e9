import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';

export type Fact = { label: string; value: string };

type FactListProps = { facts: Fact[] };

/** Facts with an empty value are omitted. */
export function FactList({ facts }: FactListProps) {
  return (
    <View style={styles.list}>
      {facts
        .filter(({ value }) => value !== '')
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="detail" color="hint" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.value}>
              <AppText variant="detail" color="heading">
                {value}
              </AppText>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  value: { flex: 3, flexDirection: 'row' },
});
