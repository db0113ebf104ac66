export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
} as const;

export const radii = { control: 8, card: 12, sheet: 16, header: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** For surfaces that float above other content. Cards on the page have a border instead. */
export const FLOATING_SHADOW = { boxShadow: '0 4px 16px rgba(13, 19, 32, 0.2)' } as const;
