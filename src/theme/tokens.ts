export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = { field: 8, card: 12, sheet: 16, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 46,
  compactControl: 36,
  iconWell: 36,
  separator: 1,
  maxContentWidth: 640,
} as const;

export const iconSizes = {
  xs: 12,
  sm: 16,
  button: 18,
  md: 20,
  lg: 22,
  xl: 36,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** Each weight is its own font file, so styles select a family and never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Upper bounds on the system font scale. `compact` applies to headers and fixed-size shapes. */
export const maxFontScales = { content: 2, compact: 1.3 } as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 15,
    lineHeight: 20,
  },
  button: {
    fontFamily: fontFamilies.semibold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: -0.1,
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
