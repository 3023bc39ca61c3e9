import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { ListQueryState } from '../../hooks/common/queryState';
import { AppText } from './AppText';
import { Button } from './Button';

type NextPageFooterProps = { query: ListQueryState };

export function NextPageFooter({ query }: NextPageFooterProps) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <View style={styles.footer}>
        <AppText variant="detail" color="hint" align="center">
          {t('common.offline.nextPage')}
        </AppText>
      </View>
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <View style={styles.footer}>
        <AppText variant="detail" color="hint" align="center">
          {t('common.loadError.nextPage')}
        </AppText>
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="washed"
          size="compact"
          onPress={() => void query.fetchNextPage?.()}
        />
      </View>
    );
  }
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.brand}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
