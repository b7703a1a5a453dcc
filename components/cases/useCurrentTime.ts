import { useState } from 'react';

import { selectNow } from '../../services/store/device/deviceSlice';
import { useAppSelector } from '../../services/store/hooks';
import { useAdapters } from '../shell/AdaptersContext';

/** The epoch milliseconds at mount, or at the latest return to the foreground after that. */
export function useCurrentTime(): number {
  const { clock } = useAdapters();
  const [mountTime] = useState(() => clock.getTime());
  return Math.max(mountTime, useAppSelector(selectNow));
}
