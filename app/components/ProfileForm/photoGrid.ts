import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const COLUMN_COUNT = 3;

/** Cells pad themselves, so a cell's width is also the distance to the next cell. */
export const photoGridStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Slightly under a third, so that rounding cannot wrap the last column.
  cell: { width: '33.3%', padding: spacing.xs },
});
