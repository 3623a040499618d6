export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 8, field: 14, button: 18, card: 20, sheet: 24, pill: 999 } as const;

export const minHeight = { touchTarget: 48, button: 56, row: 58, twoLineRow: 68 } as const;

export const durationMs = { press: 90, entrance: 240, sheetIn: 280, sheetOut: 220 } as const;

export const floatingShadow = '0 4px 14px rgba(11, 16, 32, 0.22)';

// Each weight is a family of its own, which resolves by file name on Android and by PostScript name on iOS.
export const fontFamily = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const typography = {
  figure: { fontFamily: fontFamily.bold, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 28 },
  button: { fontFamily: fontFamily.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fontFamily.regular, fontSize: 18, lineHeight: 26 },
  supporting: { fontFamily: fontFamily.regular, fontSize: 18, lineHeight: 24 },
  /** Only for badges and the labels under bar icons. */
  caption: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 20 },
} as const;
