import { darkColors, lightColors, tones, type ColorName } from '../../src/design/tokens';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textTertiary',
  'primary',
  'secondary',
  'error',
];
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceVariant'];

const pairs: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap(foreground => SURFACES.map(background => ({ foreground, background }))),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'error' },
];

function computeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]): number {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = pairs.filter(
    ({ foreground, background }) => computeContrast(colors[foreground], colors[background]) < 4.5
  );
  expect(failingPairs).toEqual([]);
});
