import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { ImportSummary } from './ImportSummary';
import type { ImportMode, ImportPlan } from '../../services/domain/importPlan';
import { formatCount } from '../../services/domain/numberFormat';
import { getLimitError, hasSavedItems } from '../../services/domain/userData';
import { useAppDispatch, useAppStore } from '../../services/store/hooks';
import { confirmImport, previewImport } from '../../services/store/transfer/importThunks';
import type { PendingImport } from '../../services/store/transfer/pendingImportSlice';
import { selectUserData } from '../../services/store/userData/userDataSelectors';
import { Sheet } from '../shell/Sheet';
import { AnnouncedNotice } from '../ui/AnnouncedNotice';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { useExclusiveTask } from '../ui/useExclusiveTask';

const MODE_OPTIONS: SegmentOption<ImportMode>[] = [
  { value: 'merge', label: 'Merge', explanation: 'Keeps the cases and settings on this device.' },
  {
    value: 'replace',
    label: 'Replace',
    explanation: 'Deletes what is not in the file, and takes its settings.',
  },
];

function formatImportLabel(verb: string, { caseCounts }: ImportPlan): string {
  const caseCount = caseCounts.added + caseCounts.updated;
  return caseCount > 0 ? `${verb} ${formatCount(caseCount, 'case')}` : verb;
}

export function ImportForm({ pendingImport }: { pendingImport: PendingImport }): ReactNode {
  const { fileName, fileData } = pendingImport;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [hasModeChoice] = useState(() => hasSavedItems(selectUserData(store.getState())));
  const [mode, setMode] = useState<ImportMode>(hasModeChoice ? 'merge' : 'replace');
  const [writeError, setWriteError] = useState<string | null>(null);

  const plan = useMemo(() => dispatch(previewImport(fileData, mode)), [dispatch, fileData, mode]);
  const limitError = getLimitError(plan.data);
  const isDestructive = hasModeChoice && mode === 'replace';

  async function submitImport(): Promise<void> {
    setWriteError(null);
    const result = await dispatch(confirmImport(pendingImport, mode));
    if (result.success) router.dismissTo('/data');
    else setWriteError(result.error);
  }

  return (
    <Sheet
      title="Import"
      footer={
        <Button
          label={
            isDestructive
              ? 'Replace my data'
              : formatImportLabel(hasModeChoice ? 'Merge' : 'Import', plan)
          }
          tone={isDestructive ? 'destructive' : 'primary'}
          isDisabled={limitError !== null}
          isBusy={isRunning}
          onPress={() => runTask(submitImport)}
        />
      }
    >
      <AnnouncedNotice title={limitError ?? writeError} />
      <Section>
        {hasModeChoice ? (
          <SegmentedControl
            title={fileName}
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        ) : (
          <ListRow title={fileName} subtitle="The file’s settings are restored too." />
        )}
      </Section>
      <ImportSummary plan={plan} />
    </Sheet>
  );
}
