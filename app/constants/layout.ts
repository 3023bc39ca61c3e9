export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, page: 16 } as const;

export const radii = { small: 6, control: 12, card: 16, panel: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 54,
  column: 520,
  border: 1,
  icon: { chip: 14, inline: 18, field: 20, heading: 22, tab: 24, empty: 40 },
  disc: { button: 34, row: 40, banner: 44, empty: 70 },
  avatar: { comment: 32, bar: 40, row: 48, card: 84, profile: 90 },
} as const;
