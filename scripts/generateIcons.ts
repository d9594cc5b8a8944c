// Regenerates the icons, launch images and colours of both native projects from the mark and the theme.
import { brandColors, buildMarkSvg, mark } from '@siteroll/core/brand/mark';
import sharp from 'sharp';
import { themes } from '../src/theme/colors';
import { writeOutputFile } from './writeOutputFile';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Siteroll/Images.xcassets';
const IOS_ICON_SIZE = 1024;
const LAUNCH_MARK_SIZE = 96;
/** Android 12 draws the launch icon in a square of this size. */
const ANDROID_SPLASH_ICON_SIZE = 288;

const { light, dark } = themes;
const darkAppearances = [{ appearance: 'luminosity', value: 'dark' }];

function buildVectorDrawable(
  sizeDp: number,
  scale: number,
  color: string,
): string {
  const { viewBoxSize, strokeWidth, strokedPaths, filledPaths } = mark;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${viewBoxSize}" android:viewportHeight="${viewBoxSize}">
    <group android:pivotX="${viewBoxSize / 2}" android:pivotY="${viewBoxSize / 2}"
        android:scaleX="${scale.toFixed(3)}" android:scaleY="${scale.toFixed(3)}">
        <path android:pathData="${strokedPaths.join(' ')}"
            android:strokeColor="${color}" android:strokeWidth="${strokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="${filledPaths.join(' ')}" android:fillColor="${color}" />
    </group>
</vector>
`;
}

function buildColorResources(colorsByName: Record<string, string>): string {
  const lines = Object.entries(colorsByName).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
}

function buildAndroidResources() {
  return {
    // At this scale the mark stays inside the 66 dp circle that every launcher mask leaves visible.
    'drawable/ic_launcher_foreground.xml': buildVectorDrawable(
      108,
      0.46,
      brandColors.white,
    ),
    'drawable/ic_notification.xml': buildVectorDrawable(
      24,
      1,
      brandColors.white,
    ),
    'drawable/launch_mark.xml': buildVectorDrawable(
      ANDROID_SPLASH_ICON_SIZE,
      LAUNCH_MARK_SIZE / ANDROID_SPLASH_ICON_SIZE,
      '@color/brand',
    ),
    'values/colors.xml': buildColorResources({
      background: light.colors.background,
      brand: light.colors.brand,
      launcher_background: brandColors.green,
    }),
    'values-night/colors.xml': buildColorResources({
      background: dark.colors.background,
      brand: dark.colors.brand,
    }),
  };
}

/** The App Store rejects an icon with an alpha channel. */
function renderIosIcon(
  color: string,
  backgroundColor: string,
): Promise<Buffer> {
  const svg = buildMarkSvg({
    size: IOS_ICON_SIZE,
    scale: 0.68,
    color,
    backgroundColor,
  });
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}

function buildCatalogContents(entries: object): string {
  return `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function buildCatalogColor(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2)}`,
  );
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

async function buildIosCatalog() {
  const iconSlot = {
    idiom: 'universal',
    platform: 'ios',
    size: `${IOS_ICON_SIZE}x${IOS_ICON_SIZE}`,
  };
  return {
    'AppIcon.appiconset/light.png': await renderIosIcon(
      brandColors.white,
      brandColors.green,
    ),
    'AppIcon.appiconset/dark.png': await renderIosIcon(
      brandColors.brightGreen,
      dark.colors.card,
    ),
    'AppIcon.appiconset/Contents.json': buildCatalogContents({
      images: [
        { ...iconSlot, filename: 'light.png' },
        { ...iconSlot, filename: 'dark.png', appearances: darkAppearances },
      ],
    }),
    'LaunchMark.imageset/light.svg': buildMarkSvg({
      size: LAUNCH_MARK_SIZE,
      color: light.colors.brand,
    }),
    'LaunchMark.imageset/dark.svg': buildMarkSvg({
      size: LAUNCH_MARK_SIZE,
      color: dark.colors.brand,
    }),
    'LaunchMark.imageset/Contents.json': buildCatalogContents({
      images: [
        { idiom: 'universal', filename: 'light.svg' },
        {
          idiom: 'universal',
          filename: 'dark.svg',
          appearances: darkAppearances,
        },
      ],
    }),
    'LaunchBackground.colorset/Contents.json': buildCatalogContents({
      colors: [
        buildCatalogColor(light.colors.background),
        {
          ...buildCatalogColor(dark.colors.background),
          appearances: darkAppearances,
        },
      ],
    }),
  };
}

async function writeFiles(
  directory: string,
  contentsByPath: Record<string, string | Buffer>,
) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    await writeOutputFile(`${directory}/${relativePath}`, content);
  }
}

async function generateIcons() {
  await writeFiles(ANDROID_RESOURCES, buildAndroidResources());
  await writeFiles(IOS_CATALOG, await buildIosCatalog());
}

void generateIcons();
