import { rgb } from 'wcag-contrast';

import { DARK_COLORS, FIXED_COLORS, GRADIENTS, LIGHT_COLORS } from './theme';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'backdropShape', 'surface', 'tintedSurface'];
const THEME_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'warning', 'error'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['text', 'warningSurface'],
  ['warning', 'warningSurface'],
  ['error', 'errorSurface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onGradient', 'endBar'],
  ['onKnob', 'knob'],
];

const parseChannels = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function blendOver(backgroundChannels, overlayColor) {
  const overlay = parseChannels(overlayColor);
  const alpha = overlay[3] / 255;
  return backgroundChannels.map((channel, index) => channel * (1 - alpha) + overlay[index] * alpha);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, themeColors) => {
  const colors = { ...themeColors, ...FIXED_COLORS };
  test.each(THEME_PAIRS)('%s on %s has a contrast of 4.5', (text, surface) => {
    expect(rgb(parseChannels(colors[text]), parseChannels(colors[surface]))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

test.each(Object.values(GRADIENTS).flat())(
  'text on %s has a contrast of 4.5 under both decorative shapes',
  (color) => {
    const { gradientShape, onGradient } = FIXED_COLORS;
    const background = blendOver(blendOver(parseChannels(color), gradientShape), gradientShape);
    expect(rgb(parseChannels(onGradient), background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
