import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCalculatorLayout } from './calculatorLayout';
import { MAX_TEST_DATE_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/spacing';
import { selectRowIds } from '../../services/store/calculator/calculatorSelectors';
import { addTestRow } from '../../services/store/calculator/calculatorSlice';
import { resetCalculation } from '../../services/store/calculator/calculatorThunks';
import { selectHasInput } from '../../services/store/calculator/fieldSelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { validateCaseInput } from '../../services/store/userData/caseThunks';
import { Button } from '../ui/Button';

const MIN_WIDTH_WITH_ICONS = 328;

export function CalculatorActions(): ReactNode {
  const dispatch = useAppDispatch();
  const { contentWidth, actionsPosition } = useCalculatorLayout();
  const hasInput = useAppSelector(selectHasInput);
  const isRowLimitReached = useAppSelector(
    (state) => selectRowIds(state).length >= MAX_TEST_DATE_COUNT,
  );

  function openSaveSheet(): void {
    if (dispatch(validateCaseInput())) router.navigate('/save-case');
  }

  const hasIcons = contentWidth >= MIN_WIDTH_WITH_ICONS;
  const buttonProps = {
    isCompact: true,
    tone: 'secondary',
    style: actionsPosition !== 'header' && styles.stretchedButton,
  } as const;
  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label="+ Test date"
        isDisabled={isRowLimitReached}
        onPress={() => dispatch(addTestRow())}
      />
      <Button
        {...buttonProps}
        label="Save case"
        icon={hasIcons ? 'bookmark-outline' : undefined}
        isDisabled={!hasInput}
        onPress={openSaveSheet}
      />
      <Button
        {...buttonProps}
        label="New child"
        icon={hasIcons ? 'refresh-outline' : undefined}
        onPress={() => dispatch(resetCalculation())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stretchedButton: { flexGrow: 1, flexShrink: 1, minWidth: '30%', paddingHorizontal: SPACING.xs },
});
