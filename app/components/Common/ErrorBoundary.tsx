import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = {
  /** Called before `children` remount, to leave the state that caused the error. */
  onReset?: () => void;
  children: ReactNode;
};

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <View style={styles.page}>
        <EmptyState
          icon="trail-sign-outline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{ label: i18n.t('common.crash.action'), onPress: this.resetError }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: spacing.page, backgroundColor: colors.page },
});
