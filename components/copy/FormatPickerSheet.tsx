import type { ReactNode } from 'react';

import { CopyOptionList } from './CopyOptionList';
import type { RowId } from '../../services/store/calculator/calculatorState';
import { selectCopyContext } from '../../services/store/copy/copySelectors';
import { copyResultText } from '../../services/store/copy/copyThunks';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { returnToCalculator } from '../shell/navigation';
import { Sheet } from '../shell/Sheet';
import { Notice } from '../ui/Notice';

export function FormatPickerSheet({ rowId }: { rowId: RowId }): ReactNode {
  const dispatch = useAppDispatch();
  const context = useAppSelector((state) => selectCopyContext(state, rowId));
  return (
    <Sheet title="Copy as">
      {context ? (
        <CopyOptionList
          context={context}
          onSelect={({ text }) => {
            void dispatch(copyResultText(text));
            returnToCalculator();
          }}
        />
      ) : (
        <Notice tone="warning" title="Enter both dates to copy an age." />
      )}
    </Sheet>
  );
}
