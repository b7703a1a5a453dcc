import { useWindowDimensions } from 'react-native';

import { LARGE_TEXT_SCALE } from '../../constants/typography';

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}
