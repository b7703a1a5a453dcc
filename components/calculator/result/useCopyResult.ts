import type { RowId } from '../../../services/store/calculator/calculatorState';
import { copyInDefaultFormat } from '../../../services/store/copy/copyThunks';
import { useAppDispatch } from '../../../services/store/hooks';
import { openRowSheet } from '../../shell/navigation';
import type { TouchableProps } from '../../ui/Touchable';

function openFormatPicker(rowId: RowId): void {
  openRowSheet('/format-picker', rowId);
}

/** Copies a row in the default format, or opens the picker when that format is disabled. */
export function useCopyResult(): (rowId: RowId | null) => void {
  const dispatch = useAppDispatch();
  return (rowId) => dispatch(copyInDefaultFormat(rowId, openFormatPicker));
}

/** The gestures that a result and its copy button share. */
export function useCopyGestures(
  rowId: RowId,
  onCopy?: () => void,
): Pick<TouchableProps, 'onPress' | 'onLongPress' | 'secondaryAction'> {
  const copyResult = useCopyResult();
  function openPicker(): void {
    onCopy?.();
    openFormatPicker(rowId);
  }
  return {
    onPress: () => {
      onCopy?.();
      copyResult(rowId);
    },
    onLongPress: openPicker,
    secondaryAction: { label: 'Choose a format', onActivate: openPicker },
  };
}
