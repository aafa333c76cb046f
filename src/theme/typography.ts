import type { TextStyle } from 'react-native';

/** Each is the base name of a file in src/assets/fonts, and that font's PostScript name. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

/** Larger variants have a lower `maxScale`, so that a word still fits a 320-point line. */
const textVariants = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, maxScale: 1.4 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, maxScale: 1.45 },
  heading: { fontFamily: bold, fontSize: 24, lineHeight: 30, maxScale: 1.6 },
  rowTitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, maxScale: 1.7 },
  code: { fontFamily: semiBold, fontSize: 20, lineHeight: 30, maxScale: 1.6 },
  input: { fontFamily: regular, fontSize: 20, lineHeight: 26, maxScale: 1.8 },
  body: { fontFamily: regular, fontSize: 18, lineHeight: 25, maxScale: 2 },
  bodyStrong: { fontFamily: bold, fontSize: 18, lineHeight: 24, maxScale: 2 },
  caption: { fontFamily: regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  captionStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
} as const;

/** Keeps times, states and badges smaller than the text that they describe. */
export const DETAIL_MAX_FONT_SCALE = 1.5;

export type TextVariant = keyof typeof textVariants;

export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { fontFamily, fontSize, lineHeight, maxScale } = textVariants[variant];
  const scaledFontSize = Math.round(fontSize * Math.min(fontScale, maxScale));
  // The leading stays constant: scaled leading would waste a small screen at large text sizes.
  const leading = lineHeight - fontSize;
  return { fontFamily, fontSize: scaledFontSize, lineHeight: scaledFontSize + leading };
}
