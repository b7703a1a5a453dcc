import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { getKeyCommand, type HardwareKeyEvent } from '../../../services/domain/keyCommand';
import { selectCurrentRowId } from '../../../services/store/calculator/calculatorSelectors';
import { pressKey } from '../../../services/store/calculator/calculatorThunks';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { useAdapters } from '../../shell/AdaptersContext';
import { useCopyResult } from '../result/useCopyResult';

/** Listens only while the Calculator is the focused route, so other text inputs keep their keys. */
export function HardwareKeys(): ReactNode {
  const { KeyListener } = useAdapters().hardwareKeyboard;
  const dispatch = useAppDispatch();
  const copyResult = useCopyResult();
  const currentRowId = useAppSelector(selectCurrentRowId);
  const isScreenFocused = useIsFocused();

  function handleKeyPress(event: HardwareKeyEvent): void {
    const command = getKeyCommand(event);
    if (command?.type === 'copy') copyResult(currentRowId);
    else if (command) dispatch(pressKey(command));
  }

  return isScreenFocused && <KeyListener onKeyPress={handleKeyPress} />;
}
