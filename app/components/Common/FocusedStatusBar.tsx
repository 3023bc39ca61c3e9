import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

type FocusedStatusBarProps = { style: 'light' | 'dark' };

/** Unfocused screens stay mounted in a navigator, so only the focused one sets the style. */
export function FocusedStatusBar({ style }: FocusedStatusBarProps) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
