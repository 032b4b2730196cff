import { DARK_THEME, HERO_GRADIENT, LIGHT_THEME } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

/** Composites `layers`, bottom first, into opaque RGB channels. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce((bottom, top) => [0, 1, 2].map((index) => top[index] * top[3] + bottom[index] * (1 - top[3])));
}

// WCAG 2.2, "relative luminance".
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the lowest contrast of `textColor` on `surfaces` over each stop of `gradient`. */
function calculateLowestContrast(textColor, surfaces, gradient) {
  const textLuminance = calculateLuminance(parseColor(textColor));
  const ratios = gradient.colors.map((stop) => {
    const luminances = [textLuminance, calculateLuminance(compositeLayers([stop, ...surfaces]))];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

const PLAIN_SURFACES = [[], ['card'], ['overlaySurface'], ['tabBar']];
const TEXT_ON_SURFACES = [
  ...['text', 'textSecondary', 'accent', 'gold', 'danger'].flatMap((textName) =>
    PLAIN_SURFACES.map((surfaceNames) => [textName, surfaceNames]),
  ),
  ...['accent', 'gold', 'danger'].flatMap((tone) =>
    PLAIN_SURFACES.flatMap((surfaceNames) => [
      [tone, [...surfaceNames, `${tone}Surface`]],
      ['text', [...surfaceNames, `${tone}Surface`]],
    ]),
  ),
  ['textSecondary', ['card', 'accentSurface']],
  ['gold', ['card', 'accentSurface']],
  ['onPrimary', ['primary']],
  ['onGold', ['gold']],
];

describe.each([DARK_THEME, LIGHT_THEME])('$scheme theme', ({ colors, background }) => {
  test.each(TEXT_ON_SURFACES)('%s on %j has a contrast of at least 4.5', (textName, surfaceNames) => {
    const surfaces = surfaceNames.map((name) => colors[name]);

    expect(calculateLowestContrast(colors[textName], surfaces, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(['text', 'textSecondary', 'gold'])(
  '%s on the hero card has a contrast of at least 4.5',
  (textName) => {
    expect(calculateLowestContrast(DARK_THEME.colors[textName], [], HERO_GRADIENT)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
