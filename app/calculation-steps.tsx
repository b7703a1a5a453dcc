import type { ReactNode } from 'react';

import { useRowIdParam } from '../components/shell/navigation';
import { CalculationStepsSheet } from '../components/steps/CalculationStepsSheet';

export default function CalculationStepsRoute(): ReactNode {
  return <CalculationStepsSheet rowId={useRowIdParam()} />;
}
