import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { CalculatorActions } from './CalculatorActions';
import { useCalculatorLayout } from './calculatorLayout';
import { CaseRulesNotice } from './CaseRulesNotice';
import { Card } from '../ui/Card';
import { BirthCard } from './fields/BirthCard';
import { CompactTestRow } from './fields/CompactTestRow';
import { SingleTestCard } from './fields/SingleTestCard';
import { ResultPanel } from './result/ResultPanel';
import { RevealScrollView } from './RevealScrollView';
import { SPACING } from '../../constants/spacing';
import { selectRowIds } from '../../services/store/calculator/calculatorSelectors';
import { useAppSelector } from '../../services/store/hooks';
import { StorageBanner } from '../shell/StorageBanner';

export function CalculatorFields(): ReactNode {
  const { hasPinnedNotice, hasTwoColumns, actionsPosition } = useCalculatorLayout();
  const rowIds = useAppSelector(selectRowIds, shallowEqual);
  const singleRowId = rowIds.length === 1 ? rowIds[0] : undefined;
  const compactRows =
    singleRowId === undefined &&
    rowIds.map((rowId, rowIndex) => (
      <CompactTestRow key={rowId} rowId={rowId} rowNumber={rowIndex + 1} />
    ));

  return (
    <View style={styles.columns}>
      <RevealScrollView>
        <StorageBanner />
        {!hasPinnedNotice && <CaseRulesNotice />}
        <BirthCard isStretched={hasTwoColumns && singleRowId !== undefined} />
        {singleRowId !== undefined && (
          <SingleTestCard rowId={singleRowId} hasResultPanel={!hasTwoColumns} />
        )}
        {!hasTwoColumns && compactRows}
        {actionsPosition === 'scrolling' && <CalculatorActions />}
      </RevealScrollView>
      {hasTwoColumns && (
        <RevealScrollView>
          {singleRowId !== undefined && (
            <Card style={styles.resultCard}>
              <ResultPanel rowId={singleRowId} />
            </Card>
          )}
          {compactRows}
        </RevealScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  resultCard: { flexGrow: 1 },
});
