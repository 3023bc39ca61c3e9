import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '700', letterSpacing: -0.5 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  sheetTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.2 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  // iOS misaligns the text of a single-line TextInput that has a lineHeight.
  input: { fontSize: 16, fontWeight: '400' },
  reading: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** `maxFontSizeMultiplier` for text in bars and badges, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;
