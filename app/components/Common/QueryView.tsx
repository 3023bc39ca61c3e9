import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { QueryState } from '../../hooks/common/queryState';
import { QueryFallback, type ErrorRenderer } from './QueryFallback';

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  renderError?: ErrorRenderer;
  /** Set inside a parent that already scrolls and has margins, such as ScrollBody or Sheet. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

export function QueryView<Data>({
  isInline = false,
  children,
  ...fallbackProps
}: QueryViewProps<Data>) {
  const { data } = fallbackProps.query;
  if (data !== undefined) return children(data);

  const fallback = <QueryFallback {...fallbackProps} />;
  if (isInline) return fallback;
  return <ScrollView contentContainerStyle={styles.page}>{fallback}</ScrollView>;
}

const styles = StyleSheet.create({
  page: { padding: spacing.page },
});
