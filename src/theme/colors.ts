export type ColorScheme = 'light' | 'dark';

/** The meaning of a coloured element. `danger` marks late items, errors and deletion. */
export type Tone =
  'neutral' | 'brand' | 'danger' | 'caution' | 'info' | 'violet';

export interface ThemeColors extends Record<Tone, string> {
  background: string;
  card: string;
  field: string;
  border: string;
  text: string;
  textSecondary: string;
  /** Text and icons on a solid `brand` background. */
  onBrand: string;
  /** Text and icons on a solid `text` or tone background. */
  textInverse: string;
  /** The dimming layer behind a sheet. */
  backdrop: string;
  switchThumb: string;
  switchTrack: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** Translucent backgrounds for text and icons of the same tone. */
  tints: Record<Tone, string>;
}

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

function createTheme(
  scheme: ColorScheme,
  tintOpacity: number,
  colors: ThemeColors,
): Theme {
  const tints = {
    neutral: applyOpacity(colors.neutral, tintOpacity),
    brand: applyOpacity(colors.brand, tintOpacity),
    danger: applyOpacity(colors.danger, tintOpacity),
    caution: applyOpacity(colors.caution, tintOpacity),
    info: applyOpacity(colors.info, tintOpacity),
    violet: applyOpacity(colors.violet, tintOpacity),
  };
  return { scheme, colors, tints };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', 0.1, {
    background: '#F5F5F7',
    card: '#FFFFFF',
    field: '#EBEBF0',
    border: '#DCDCE1',
    text: '#1C1C1E',
    textSecondary: '#5F5F64',
    onBrand: '#FFFFFF',
    textInverse: '#FFFFFF',
    backdrop: '#00000066',
    switchTrack: '#CDCDD3',
    switchThumb: '#FFFFFF',
    neutral: '#5F5F64',
    brand: '#11732F',
    danger: '#BE251D',
    caution: '#8F5200',
    info: '#0B5FC0',
    violet: '#7440C4',
  }),
  dark: createTheme('dark', 0.14, {
    background: '#000000',
    card: '#141414',
    field: '#202023',
    border: '#2C2C2E',
    text: '#FFFFFF',
    textSecondary: '#A1A1A6',
    onBrand: '#04210D',
    textInverse: '#000000',
    backdrop: '#00000099',
    switchTrack: '#39393D',
    switchThumb: '#FFFFFF',
    neutral: '#A1A1A6',
    brand: '#30D158',
    danger: '#FF6B62',
    caution: '#FFB340',
    info: '#5AB0FF',
    violet: '#C9A2FF',
  }),
};

/** Colours drawn over a photo or the camera, identical in both schemes. */
export const overlayColors = {
  background: '#000000B3',
  text: '#FFFFFF',
  /** A solid control such as the shutter or the compare handle, and its icon. */
  control: '#FFFFFF',
  onControl: '#1C1C1E',
  black: '#000000',
  transparent: '#00000000',
} as const;

export const markupColors = {
  red: '#FF3B30',
  yellow: '#FFCC00',
  green: '#30D158',
  blue: '#0A84FF',
  white: '#FFFFFF',
  black: '#000000',
} as const;

/** The drawn photos of the guide, which look the same in both schemes. */
export const illustrationColors = {
  wall: '#E6E0D4',
  wood: '#B98D62',
  trim: '#FFFFFF',
  fabric: '#5A7399',
  cushion: '#DDB255',
  metal: '#7C858F',
  water: '#7DBBE8',
  stain: '#A58B5B',
} as const;
