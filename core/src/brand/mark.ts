export const brandName = 'Siteroll';

/** Colours for artwork outside the app's theme: launcher icons, e-mails and PDFs. */
export const brandColors = {
  green: '#11732F',
  brightGreen: '#30D158',
  darkGreen: '#04210D',
  white: '#FFFFFF',
} as const;

/** A roof line over a photo frame, on a square view box, with round caps and joins. */
export const mark = {
  viewBoxSize: 48,
  strokeWidth: 3.4,
  strokedPaths: [
    'M5 18 24 5.5 43 18',
    'M14.5 21.5h19a5 5 0 0 1 5 5v11a5 5 0 0 1-5 5h-19a5 5 0 0 1-5-5v-11a5 5 0 0 1 5-5z',
    'M10.5 39.5 18.5 32.5 29.5 42',
  ],
  filledPaths: ['M30.5 26.6a2.7 2.7 0 1 1 0 5.4 2.7 2.7 0 0 1 0-5.4z'],
} as const;

export interface MarkSvgOptions {
  /** Width and height of the image, in pixels. */
  size: number;
  color: string;
  /** Transparent when omitted. */
  backgroundColor?: string;
  /** Corner radius of the background as a fraction of `size`; 0.5 is a circle. */
  cornerRatio?: number;
  /** Size of the centred mark as a fraction of `size`. */
  scale?: number;
}

export function buildMarkSvg({
  size,
  color,
  backgroundColor = 'none',
  cornerRatio = 0,
  scale = 1,
}: MarkSvgOptions): string {
  const { viewBoxSize, strokeWidth, strokedPaths, filledPaths } = mark;
  const offset = (viewBoxSize * (1 - scale)) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">`,
    `<rect width="${viewBoxSize}" height="${viewBoxSize}" rx="${viewBoxSize * cornerRatio}" fill="${backgroundColor}"/>`,
    `<g transform="translate(${offset} ${offset}) scale(${scale})">`,
    `<path d="${strokedPaths.join('')}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`,
    `<path d="${filledPaths.join('')}" fill="${color}"/>`,
    '</g></svg>',
  ].join('');
}
