import { BRAND_COLOR } from '../../domain/brand';

/** Colors by role. A dark palette is a second object with the same keys. */
export const colors = {
  brand: BRAND_COLOR,
  brandWash: '#FBEFF4',
  info: '#0066CC',
  infoWash: '#F1F7FF',
  points: '#4F46E5',
  pointsWash: '#EEF2FF',
  success: '#1E7E34',
  successWash: '#EAF6EC',
  warning: '#8A6700',
  warningWash: '#FFF8E1',
  danger: '#C82333',
  dangerWash: '#FFEBEA',
  neutral: '#333333',
  neutralWash: '#EEF0F3',

  heading: '#04030F',
  body: '#333333',
  hint: '#646C73',

  page: '#F8F9FA',
  surface: '#FFFFFF',
  well: '#F3F4F6',
  divider: '#E9ECEF',
  outline: '#D9DEE3',
  fieldBorder: '#87929E',
  ownBubble: '#E1EEFF',
  transparent: 'transparent',

  night: '#16213E',
  /** Meets the contrast minimum on `night` only. */
  gold: '#FFD700',
  onNightMuted: '#D5D7E0',
  nightGlow: 'rgba(201, 48, 104, 0.14)',

  /** Text and icons on a solid tone, a gradient or a scrim. */
  onColor: '#FFFFFF',
  frost: 'rgba(255, 255, 255, 0.2)',
  frostFaint: 'rgba(255, 255, 255, 0.08)',
  shade: 'rgba(0, 0, 0, 0.26)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  photoBackdrop: '#000000',
} as const;

export type ColorRole = keyof typeof colors;

/** Each tone name is also a color role, so `<AppText color={tone}>` is valid. */
export const tones = {
  brand: { solid: colors.brand, wash: colors.brandWash },
  info: { solid: colors.info, wash: colors.infoWash },
  points: { solid: colors.points, wash: colors.pointsWash },
  success: { solid: colors.success, wash: colors.successWash },
  warning: { solid: colors.warning, wash: colors.warningWash },
  danger: { solid: colors.danger, wash: colors.dangerWash },
  neutral: { solid: colors.neutral, wash: colors.neutralWash },
} as const;

export type Tone = keyof typeof tones;

/** Every color stop has a contrast of at least 4.5:1 with `onColor`. */
export const gradients = {
  sea: ['#1B5FB0', '#2376D8'],
  clay: ['#C2410C', '#AD6500'],
  forest: ['#2A6E3A', '#2A8749'],
  dusk: ['#4F46E5', '#8655F6'],
  lagoon: ['#0F6674', '#138294'],
  slate: ['#565E66', '#6C757D'],
  night: ['#1A1A2E', '#16213E', '#3A2040'],
} as const;

export type GradientName = keyof typeof gradients;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  panel: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.08)' },
  button: { boxShadow: '0 4px 6px rgba(201, 48, 104, 0.2)' },
  floating: { boxShadow: '0 6px 16px rgba(4, 3, 15, 0.24)' },
} as const;
