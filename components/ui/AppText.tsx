import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from './theme';
import type { ColorRole } from '../../constants/colors';
import { TABLET_TEXT_VARIANTS, TEXT_VARIANTS, type TextVariant } from '../../constants/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export const textStyles = StyleSheet.create(TEXT_VARIANTS);

const tabletTextStyles = StyleSheet.create(TABLET_TEXT_VARIANTS);

/** Selects the larger variants, for text beside the Calculator's tablet-sized digits. */
export const TabletTextContext = createContext(false);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const styles = use(TabletTextContext) ? tabletTextStyles : textStyles;
  return <Text {...textProps} style={[styles[variant], { color: colors[color] }, style]} />;
}
