import { MemberColors, Tones } from './Tones';

const MIN_CONTRAST = 4.5;

// WCAG 2 relative luminance.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['ink', 'faded', 'accent', 'danger', 'freeInk'].flatMap((text) =>
    ['paper', 'sheet', 'wash'].map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['freeInk', 'free'],
];

test.each(Object.entries(Tones))('text keeps 4.5:1 contrast in the %s tone', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each([
  ['light', Tones.cream.onAccent],
  ['night', Tones.night.onAccent],
])('an initial keeps 4.5:1 contrast on each %s member colour', (palette, initialColor) => {
  expect(
    MemberColors[palette].filter((fill) => getContrast(fill, initialColor) < MIN_CONTRAST),
  ).toEqual([]);
});
