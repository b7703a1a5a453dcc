import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RuleControls } from './RuleControls';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/spacing';
import { FITTED_FONT_SIZES } from '../../constants/typography';
import type { ValidAgeResult } from '../../services/domain/ageResult';
import { describeResult, formatSpokenResult } from '../../services/domain/ageText';
import {
  selectActiveRules,
  selectOpenCaseCode,
  selectRowCalculation,
} from '../../services/store/calculator/calculatorSelectors';
import type { RowId } from '../../services/store/calculator/calculatorState';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { changeActiveRules } from '../../services/store/userData/settingsThunks';
import { Sheet } from '../shell/Sheet';
import { FittedText } from '../ui/FittedText';
import { Footnote } from '../ui/Section';
import { createStylesHook } from '../ui/theme';

function LiveResult({ result }: { result: ValidAgeResult }): ReactNode {
  const styles = useStyles();
  const { qualifier, value } = describeResult(result);
  return (
    <View
      accessible
      role="group"
      aria-label={`Result: ${formatSpokenResult(result)}`}
      style={styles.result}
    >
      {qualifier && (
        <FittedText fontSize={FITTED_FONT_SIZES.headerLabel} color="onResultSecondary">
          {qualifier}
        </FittedText>
      )}
      <FittedText fontSize={FITTED_FONT_SIZES.compactResult} color="onResult">
        {value}
      </FittedText>
    </View>
  );
}

export function RulesSheet({ rowId }: { rowId: RowId }): ReactNode {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectActiveRules);
  const caseCode = useAppSelector(selectOpenCaseCode);
  const result = useAppSelector((state) => selectRowCalculation(state, rowId)?.result);
  return (
    <Sheet title="Rules" headerAccessory={result && <LiveResult result={result} />}>
      {caseCode !== null && (
        <Footnote>{`Changes apply to ${caseCode} only. Save the case to keep them.`}</Footnote>
      )}
      <RuleControls rules={rules} onChange={(change) => dispatch(changeActiveRules(change))} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  result: {
    minWidth: 112,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.result,
  },
}));
