import { type ReactNode, useState } from 'react';

import { SaveCaseForm } from './SaveCaseForm';
import { selectCaseContent } from '../../services/store/calculator/caseContentSelectors';
import { useAppStore } from '../../services/store/hooks';
import { Sheet } from '../shell/Sheet';
import { Notice } from '../ui/Notice';

export function SaveCaseSheet(): ReactNode {
  const store = useAppStore();
  // The calculator cannot change under this sheet, so its input is read once.
  const [content] = useState(() => selectCaseContent(store.getState()));
  if (content.success) return <SaveCaseForm content={content.data} />;
  return (
    <Sheet title="Save case">
      <Notice tone="warning" title={content.error} />
    </Sheet>
  );
}
