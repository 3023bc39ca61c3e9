import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '../../services/hapticsService';
import { PressableScale } from './PressableScale';

type TabProps = {
  label: string;
  count: number;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The press behavior and accessibility shared by Segments, UnderlineTabs and TabBar. */
export function Tab({ label, count, isSelected, onPress, style, children }: TabProps) {
  const { t } = useTranslation();

  function handlePress() {
    playHaptic('light');
    onPress();
  }

  return (
    <PressableScale
      // iOS has no trait for `tab`, so VoiceOver would announce plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={count > 0 ? t('common.labelWithValue', { label, value: count }) : label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={style}
    >
      {children}
    </PressableScale>
  );
}
