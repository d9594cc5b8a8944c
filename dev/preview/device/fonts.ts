import pMemoize from 'p-memoize';
import boldUrl from '../../../generated/fonts/Inter-Bold.ttf?url';
import mediumUrl from '../../../generated/fonts/Inter-Medium.ttf?url';
import regularUrl from '../../../generated/fonts/Inter-Regular.ttf?url';
import semiboldUrl from '../../../generated/fonts/Inter-SemiBold.ttf?url';
import { fontFamilies } from '../../../src/theme/tokens';

export interface FontFile {
  family: string;
  weight: number;
  content: ArrayBuffer;
}

const fontSources = [
  { family: fontFamilies.regular, weight: 400, url: regularUrl },
  { family: fontFamilies.medium, weight: 500, url: mediumUrl },
  { family: fontFamilies.semibold, weight: 600, url: semiboldUrl },
  { family: fontFamilies.bold, weight: 700, url: boldUrl },
];

/** In ascending order of weight. */
export const loadFontFiles = pMemoize((): Promise<FontFile[]> =>
  Promise.all(
    fontSources.map(async ({ family, weight, url }) => {
      const response = await fetch(url);
      return { family, weight, content: await response.arrayBuffer() };
    }),
  ),
);
