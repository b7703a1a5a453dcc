import type { ReactNode } from 'react';

import { returnToCalculator } from '../components/shell/navigation';
import { ScrollScreen } from '../components/shell/Screen';
import { EmptyState } from '../components/ui/EmptyState';

export default function NotFoundRoute(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon="compass-outline"
        title="This screen does not exist."
        message="The link you followed leads nowhere in Agemark."
        actionLabel="Back to calculator"
        onAction={returnToCalculator}
      />
    </ScrollScreen>
  );
}
