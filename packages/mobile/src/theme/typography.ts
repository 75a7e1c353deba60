// Text styles. Body text follows the system text size up to 200%; large figures
// are already legible and grow less, so that they keep fitting on one line.

const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

const BODY_SIZE = { fontSize: 16, lineHeight: 22, maxFontSizeMultiplier: 2 };
const SECONDARY_SIZE = {
  fontSize: 13,
  lineHeight: 18,
  maxFontSizeMultiplier: 2,
};

export const TEXT_VARIANTS = {
  display: {
    fontFamily: bold,
    fontSize: 64,
    lineHeight: 70,
    letterSpacing: -2,
    maxFontSizeMultiplier: 1,
  },
  title: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
    maxFontSizeMultiplier: 1.2,
  },
  figure: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
    maxFontSizeMultiplier: 1.3,
  },
  heading: {
    fontFamily: bold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
    maxFontSizeMultiplier: 1.6,
  },
  // Text that floats over the map must leave some of the map visible.
  overlayTitle: {
    fontFamily: bold,
    fontSize: 21,
    lineHeight: 26,
    letterSpacing: -0.3,
    maxFontSizeMultiplier: 1.25,
  },
  overlayBody: {
    fontFamily: medium,
    fontSize: 14,
    lineHeight: 18,
    maxFontSizeMultiplier: 1.25,
  },
  body: { fontFamily: regular, ...BODY_SIZE },
  bodyStrong: { fontFamily: semiBold, ...BODY_SIZE },
  secondary: { fontFamily: medium, ...SECONDARY_SIZE },
  secondaryStrong: { fontFamily: semiBold, ...SECONDARY_SIZE },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
