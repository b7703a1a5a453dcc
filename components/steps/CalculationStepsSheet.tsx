import type { ReactNode } from 'react';

import { StepCard } from './StepCard';
import type { AgeInput } from '../../services/domain/ageResult';
import { getCalculationSteps } from '../../services/domain/calculationSteps';
import { getResultDetails } from '../../services/domain/resultDetails';
import { selectRowCalculation } from '../../services/store/calculator/calculatorSelectors';
import type { RowId } from '../../services/store/calculator/calculatorState';
import { useAppSelector } from '../../services/store/hooks';
import { selectDateOrder } from '../../services/store/userData/userDataSelectors';
import { Sheet } from '../shell/Sheet';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

function CalculationSteps({ input }: { input: AgeInput }): ReactNode {
  const dateOrder = useAppSelector(selectDateOrder);
  return (
    <>
      {getCalculationSteps(input, dateOrder).map((step) => (
        <StepCard key={step.title} step={step} />
      ))}
      <Section>
        {getResultDetails(input, dateOrder).map(({ label, value, note }) => (
          <ListRow key={label} title={label} value={value} subtitle={note} />
        ))}
      </Section>
    </>
  );
}

export function CalculationStepsSheet({ rowId }: { rowId: RowId }): ReactNode {
  const input = useAppSelector((state) => selectRowCalculation(state, rowId)?.input);
  return (
    <Sheet title="Working">
      {input ? (
        <CalculationSteps input={input} />
      ) : (
        <Notice tone="warning" title="Enter both dates to see the working." />
      )}
    </Sheet>
  );
}
