import { overlayColors, themes } from '../../src/theme/colors';

const MINIMUM_CONTRAST = 4.5;

function parseChannels(color) {
  return color.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

/** Alpha-composites `layers`, bottom first. */
function compositeLayers(layers) {
  return layers.map(parseChannels).reduce((bottom, top) => {
    const alpha = top[3] ?? 1;
    return bottom.map(
      (value, index) => value * (1 - alpha) + top[index] * alpha,
    );
  });
}

/** Relative luminance as defined by WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, ...backgroundLayers) {
  const luminances = [
    getLuminance(parseChannels(textColor)) + 0.05,
    getLuminance(compositeLayers(backgroundLayers)) + 0.05,
  ];
  return Math.max(...luminances) / Math.min(...luminances);
}

test('the contrast formula matches known ratios', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.values(themes))('$scheme theme', ({ colors, tints }) => {
  const tones = Object.keys(tints);

  describe.each(['background', 'card', 'field'])('on %s', surface => {
    test.each(['text', 'textSecondary', ...tones])('%s reaches 4.5:1', role => {
      expect(getContrast(colors[role], colors[surface])).toBeGreaterThanOrEqual(
        MINIMUM_CONTRAST,
      );
    });
  });

  describe.each(['background', 'card'])('on a tint over %s', surface => {
    const pairs = tones.flatMap(tone =>
      [tone, 'text', 'textSecondary'].map(role => [role, tone]),
    );

    test.each(pairs)('%s on the %s tint reaches 4.5:1', (role, tone) => {
      expect(
        getContrast(colors[role], colors[surface], tints[tone]),
      ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    });
  });

  test.each(['text', ...tones])(
    'textInverse on solid %s reaches 4.5:1',
    role => {
      expect(
        getContrast(colors.textInverse, colors[role]),
      ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    },
  );

  test('onBrand on solid brand reaches 4.5:1', () => {
    expect(getContrast(colors.onBrand, colors.brand)).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  });
});

test('overlay text reaches 4.5:1 over a white photo', () => {
  expect(
    getContrast(overlayColors.text, '#FFFFFF', overlayColors.background),
  ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});
