import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaseSummary } from './CaseSummary';
import { SaveTargetNotice } from './SaveTargetNotice';
import { MAX_CASE_CODE_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/spacing';
import { parseField } from '../../services/domain/fieldSchemas';
import { type CaseContent, caseCodeSchema, type SavedCase } from '../../services/domain/savedCase';
import { getSaveTarget } from '../../services/domain/saveTarget';
import { selectOpenCase } from '../../services/store/calculator/calculatorSelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { saveCase } from '../../services/store/userData/caseThunks';
import { selectCases } from '../../services/store/userData/userDataSelectors';
import { returnToCalculator } from '../shell/navigation';
import { Sheet } from '../shell/Sheet';
import { AnnouncedNotice } from '../ui/AnnouncedNotice';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useExclusiveTask } from '../ui/useExclusiveTask';

export function SaveCaseForm({ content }: { content: CaseContent }): ReactNode {
  const dispatch = useAppDispatch();
  const cases = useAppSelector(selectCases);
  const openCase = useAppSelector(selectOpenCase);
  const { isRunning, runTask } = useExclusiveTask();
  const [codeText, setCodeText] = useState(openCase?.code ?? '');
  const [saveError, setSaveError] = useState<string | null>(null);

  const code = parseField(caseCodeSchema, codeText);
  const target = code.success
    ? getSaveTarget({ code: code.data, birthDate: content.birthDate, cases, openCase })
    : null;
  const needsChoice = target !== null && target.reason !== 'openCase';

  function submitCase(existingCase: SavedCase | null): void {
    if (!code.success) return;
    setSaveError(null);
    void runTask(async () => {
      const result = await dispatch(saveCase(code.data, existingCase));
      if (result.success) returnToCalculator();
      else setSaveError(result.error);
    });
  }

  const submitToTarget = (): void => submitCase(target?.savedCase ?? null);
  const footer = needsChoice ? (
    <View style={styles.choices}>
      <Button label="Update" tone="secondary" onPress={submitToTarget} style={styles.choice} />
      <Button label="Save as new" onPress={() => submitCase(null)} style={styles.choice} />
    </View>
  ) : (
    <Button
      label={target ? 'Update case' : 'Save case'}
      isDisabled={!code.success}
      isBusy={isRunning}
      onPress={submitToTarget}
    />
  );

  return (
    <Sheet title="Save case" footer={footer}>
      <TextField
        autoFocus
        label="Code or initials"
        variant="title"
        value={codeText}
        characterLimit={MAX_CASE_CODE_LENGTH}
        error={code.success || codeText === '' ? null : code.error}
        autoCapitalize="characters"
        enterKeyHint="done"
        onChangeText={setCodeText}
        onSubmitEditing={needsChoice ? undefined : submitToTarget}
      />
      <AnnouncedNotice title={saveError} />
      {needsChoice && !isRunning && <SaveTargetNotice target={target} content={content} />}
      <CaseSummary content={content} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: '45%' },
});
