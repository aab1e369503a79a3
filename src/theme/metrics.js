export const RADIUS = { small: 10, medium: 14, large: 20, extraLarge: 28, pill: 999 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 36 };

export const SCREEN_MARGIN = SPACING.xl;
export const MIN_TARGET_SIZE = 44;

/** Android picks a weight only by family name, so each weight is its own family. */
export const FONTS = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

/** `maxScale` limits enlargement, so that one word of a title still fits a 320 pt screen. */
export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40, maxScale: 1.3 },
  title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 33, maxScale: 1.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26, maxScale: 1.7 },
  quote: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 25, maxScale: 1.9 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 23, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  sectionLabel: {
    fontFamily: FONTS.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
    maxScale: 2,
  },
};

export const SPRING = { duration: 260, dampingRatio: 0.75 };
