import type { TextStyle } from 'react-native';

import type { FontFamily } from './useAppFonts';

type Typeface = 'regular' | 'strong' | 'display';

const VARIANTS = {
  caption: { fontSize: 12, typeface: 'regular' },
  captionStrong: { fontSize: 12, typeface: 'strong' },
  small: { fontSize: 14, typeface: 'regular' },
  smallStrong: { fontSize: 14, typeface: 'strong' },
  body: { fontSize: 16, typeface: 'regular' },
  bodyStrong: { fontSize: 16, typeface: 'strong' },
  large: { fontSize: 18, typeface: 'regular' },
  largeStrong: { fontSize: 18, typeface: 'strong' },
  heading: { fontSize: 22, typeface: 'display' },
  title: { fontSize: 28, typeface: 'display' },
  figureSmall: { fontSize: 20, typeface: 'display' },
  figure: { fontSize: 24, typeface: 'display' },
  figureLarge: { fontSize: 36, typeface: 'display' },
  figureHero: { fontSize: 52, typeface: 'display' },
} satisfies Record<string, { fontSize: number; typeface: Typeface }>;

export type TextVariant = keyof typeof VARIANTS;

interface TypefaceMetrics {
  font: { fontFamily?: FontFamily; fontWeight?: '700' };
  sizeRatio: number;
  lineRatio: number;
}

type Script = Record<Typeface, TypefaceMetrics>;

const LATIN: Script = {
  regular: { font: {}, sizeRatio: 1, lineRatio: 1.38 },
  strong: { font: { fontWeight: '700' }, sizeRatio: 1, lineRatio: 1.38 },
  display: { font: { fontFamily: 'Ubuntu_700Bold' }, sizeRatio: 1, lineRatio: 1.22 },
};

/** Tamil words are much wider than English ones, and must not break in the middle at 320 dp. */
const TAMIL: Script = {
  regular: { font: { fontFamily: 'NotoSansTamil_400Regular' }, sizeRatio: 0.92, lineRatio: 1.55 },
  strong: { font: { fontFamily: 'NotoSansTamil_700Bold' }, sizeRatio: 0.9, lineRatio: 1.55 },
  display: { font: { fontFamily: 'NotoSansTamil_700Bold' }, sizeRatio: 0.85, lineRatio: 1.45 },
};

/** The regular weight of Noto Sans Sinhala is too thin to read outdoors. */
const SINHALA: Script = {
  regular: { font: { fontFamily: 'NotoSansSinhala_500Medium' }, sizeRatio: 1, lineRatio: 1.5 },
  strong: { font: { fontFamily: 'NotoSansSinhala_700Bold' }, sizeRatio: 0.96, lineRatio: 1.5 },
  display: { font: { fontFamily: 'NotoSansSinhala_700Bold' }, sizeRatio: 0.9, lineRatio: 1.42 },
};

const MIN_FONT_SIZE = 12;

function detectScript(text: string): Script {
  if (/[\u0B80-\u0BFF]/.test(text)) return TAMIL;
  if (/[\u0D80-\u0DFF]/.test(text)) return SINHALA;
  return LATIN;
}

/** Splits text that has both Tamil and Sinhala into runs that one font can draw. */
export function splitByScript(text: string): string[] {
  if (detectScript(text) !== TAMIL) return [text];
  return text.split(/([\u0D80-\u0DFF][\u200D \u0D80-\u0DFF]*)/);
}

/**
 * Returns the font of `variant` for the script of `text`. The interface's language does not
 * decide it, because names of people and stops arrive in any script.
 */
export function getTextStyle(variant: TextVariant, text = '', scale = 1): TextStyle {
  const { typeface, fontSize: latinFontSize } = VARIANTS[variant];
  const { font, sizeRatio, lineRatio } = detectScript(text)[typeface];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(latinFontSize * sizeRatio)) * scale;
  return { ...font, fontSize, lineHeight: Math.round(fontSize * lineRatio) };
}

/** Headings and figures are large already, so the phone's text size enlarges them less. */
export function getMaxFontScale(variant: TextVariant, text = ''): number {
  if (VARIANTS[variant].typeface !== 'display') return 2;
  // 1.5 keeps a heading larger than body text, but Tamil and Sinhala words would not fit.
  return variant === 'heading' && detectScript(text) === LATIN ? 1.5 : 1.3;
}
