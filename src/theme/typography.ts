import { Platform, type TextStyle } from 'react-native';

// Each weight is its own family, because Android does not select custom font files by weight.
export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
  // For links that someone may type: Plus Jakarta Sans draws I like l, and x after a digit as ×.
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** As in the systems' own text styles, large type grows less, so that long words fit on a line. */
export const headlineMaxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.6,
  heading: 1.8,
};
