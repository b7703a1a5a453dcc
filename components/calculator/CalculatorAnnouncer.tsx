import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import type { FieldId } from '../../services/store/calculator/calculatorState';
import {
  selectFieldAnnouncement,
  selectFieldIds,
} from '../../services/store/calculator/fieldSelectors';
import { useAppSelector } from '../../services/store/hooks';
import { useAnnouncement } from '../ui/useAnnouncement';

function FieldAnnouncer({ fieldId }: { fieldId: FieldId }): null {
  useAnnouncement(useAppSelector((state) => selectFieldAnnouncement(state, fieldId)));
  return null;
}

/** Announces new results and errors. It is outside the cards, which remount when the layout changes. */
export function CalculatorAnnouncer(): ReactNode {
  const fieldIds = useAppSelector(selectFieldIds, shallowEqual);
  return fieldIds.map((fieldId) => <FieldAnnouncer key={fieldId} fieldId={fieldId} />);
}
