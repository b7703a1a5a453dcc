import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from './theme';
import type { ColorRole } from '../../constants/colors';
import { FONT_FAMILIES, type FontWeight } from '../../constants/typography';

interface FittedTextProps extends TextProps {
  /** The final size, which already includes the system font scale. */
  fontSize: number;
  weight?: FontWeight;
  color?: ColorRole;
}

// Advance widths of Inter SemiBold in em: a tabular digit, and punctuation or a space.
const WIDE_CHARACTER_WIDTH = 0.66;
const NARROW_CHARACTER_WIDTH = 0.38;
const NARROW_CHARACTERS = ';/ ';

/** The largest font size up to `preferredSize` at which `text` fits `maxWidth` on one line. */
export function fitFontSize(text: string, preferredSize: number, maxWidth: number): number {
  let emWidth = 0;
  for (const character of text) {
    emWidth += NARROW_CHARACTERS.includes(character)
      ? NARROW_CHARACTER_WIDTH
      : WIDE_CHARACTER_WIDTH;
  }
  return Math.floor(Math.min(preferredSize, maxWidth / emWidth));
}

const LINE_HEIGHT_RATIO = 1.22;

/** Text that must not wrap, such as a date, an age or a key label. */
export function FittedText({
  fontSize,
  weight = 'semiBold',
  color = 'text',
  style,
  ...textProps
}: FittedTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        weightStyles[weight],
        { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO), color: colors[color] },
        style,
      ]}
    />
  );
}

const weightStyles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILIES.regular },
  semiBold: { fontFamily: FONT_FAMILIES.semiBold },
});
