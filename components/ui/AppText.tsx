import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from './theme';
import type { ColorRole } from '../../constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export const textStyles = StyleSheet.create(TEXT_VARIANTS);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return <Text {...textProps} style={[textStyles[variant], { color: colors[color] }, style]} />;
}
