export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Text that wraps. It follows the system text size without a limit. */
export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text that stays on one line. It follows the system text size as far as its space allows. */
export const FITTED_FONT_SIZES = {
  result: 58,
  compactResult: 27,
  date: 26,
  compactDate: 21,
  digitKey: 27,
  actionKey: 17,
  gridNumber: 21,
  headerTitle: 20,
  headerLabel: 12,
} as const;

/** Above this system font scale, layouts wrap or stack what is otherwise in one row. */
export const LARGE_TEXT_SCALE = 1.2;
