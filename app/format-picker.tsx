import type { ReactNode } from 'react';

import { FormatPickerSheet } from '../components/copy/FormatPickerSheet';
import { useRowIdParam } from '../components/shell/navigation';

export default function FormatPickerRoute(): ReactNode {
  return <FormatPickerSheet rowId={useRowIdParam()} />;
}
