export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export type TextVariant =
  'title' | 'body' | 'bodyStrong' | 'label' | 'labelStrong' | 'caption' | 'captionStrong';

interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTextVariants(scale: number): Record<TextVariant, TextMetrics> {
  const createMetrics = (
    weight: FontWeight,
    fontSize: number,
    lineHeight: number,
  ): TextMetrics => ({
    fontFamily: FONT_FAMILIES[weight],
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  });
  return {
    title: createMetrics('semiBold', 21, 28),
    body: createMetrics('regular', 16, 22),
    bodyStrong: createMetrics('semiBold', 16, 22),
    label: createMetrics('regular', 14, 19),
    labelStrong: createMetrics('semiBold', 14, 19),
    caption: createMetrics('regular', 13, 18),
    captionStrong: createMetrics('semiBold', 13, 18),
  };
}

/** Text that wraps. It follows the system text size without a limit. */
export const TEXT_VARIANTS = createTextVariants(1);
export const TABLET_TEXT_VARIANTS = createTextVariants(1.25);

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
