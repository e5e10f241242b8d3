import { darkColors, lightColors, type ColorName } from './colors';

const WCAG_AA_TEXT_RATIO = 4.5;
const WCAG_AA_CONTROL_RATIO = 3;

const CONTENT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'danger',
];
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TINTS: ColorName[] = ['primaryTint', 'successTint', 'warningTint', 'dangerTint'];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const TEXT_PAIRS = [
  ...combineColors(CONTENT_COLORS, [...SURFACES, ...TINTS, 'surfaceRaised']),
  ...combineColors(['text', 'textSecondary'], ['track']),
  ...combineColors(['onBrand', 'onBrandSecondary', 'accent'], ['brand', 'brandDeep']),
  ...combineColors(['onStop'], ['pickup', 'dropoff']),
  ...combineColors(['onToast', 'accent'], ['toast']),
  ['dangerOnBrand', 'brand'],
  ['onAccent', 'accent'],
  ['onPrimary', 'primary'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
  ['onEmergency', 'emergency'],
  ['onThumb', 'thumb'],
] as const;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (foreground, background) => {
    const actual = getContrastRatio(colors[foreground], colors[background]);

    expect(actual).toBeGreaterThanOrEqual(WCAG_AA_TEXT_RATIO);
  });

  it.each(SURFACES)('meets WCAG AA for control outlines on %s', (background) => {
    const actual = getContrastRatio(colors.outline, colors[background]);

    expect(actual).toBeGreaterThanOrEqual(WCAG_AA_CONTROL_RATIO);
  });
});
