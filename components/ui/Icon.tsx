import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useColors } from './theme';
import type { ColorRole } from '../../constants/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** For a `size` that already includes the system font scale. */
  isFixedSize?: boolean;
}

const MAX_ICON_SCALE = 1.4;

export function Icon({
  name,
  size = 20,
  color = 'text',
  isFixedSize = false,
}: IconProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const scale = isFixedSize ? 1 : Math.min(fontScale, MAX_ICON_SCALE);
  return <Ionicons aria-hidden name={name} size={size * scale} color={colors[color]} />;
}
