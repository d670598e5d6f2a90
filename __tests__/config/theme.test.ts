import {
  colors,
  competitionGradients,
  skillColors,
  tones,
} from '../../src/config/theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseHexColor(color) {
  return color.match(/\w\w/g).map(channel => parseInt(channel, 16));
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two colors, each given as RGB channels. */
function calculateContrast(textChannels, backgroundChannels) {
  const luminances = [textChannels, backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(rgbaColor, backgroundColor) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  return parseHexColor(backgroundColor).map(
    (channel, index) =>
      alpha * [red, green, blue][index] + (1 - alpha) * channel,
  );
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'primaryTint', 'correctTint', 'incorrectTint'],
  textSecondary: ['background', 'border', 'primaryTint', 'incorrectTint'],
  primary: ['background', 'surface'],
  correctText: ['surface'],
  incorrectText: ['surface', 'incorrectTint'],
  textInverse: ['primary', 'destructive', 'text'],
};
const gradientColors = Object.values(competitionGradients).flat();

test.each([
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
    ([textName, backgroundNames]) =>
      backgroundNames.map(name => [colors[textName], colors[name]]),
  ),
  ...Object.values({ ...tones, ...skillColors })
    .filter(pair => pair !== tones.inverse)
    .map(({ text, tint }) => [text, tint]),
  ...gradientColors.map(color => [colors.textInverseSecondary, color]),
])('text in %s is legible on %s', (textColor, backgroundColor) => {
  expect(
    calculateContrast(parseHexColor(textColor), parseHexColor(backgroundColor)),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(gradientColors)(
  'the label of a translucent control is legible on %s',
  gradientColor => {
    const { text, tint } = tones.inverse;

    expect(
      calculateContrast(parseHexColor(text), blendColors(tint, gradientColor)),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
