import type { ReactNode } from 'react';

import { RulesSheet } from '../components/rules/RulesSheet';
import { useRowIdParam } from '../components/shell/navigation';

export default function RulesRoute(): ReactNode {
  return <RulesSheet rowId={useRowIdParam()} />;
}
