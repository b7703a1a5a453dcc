import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DeleteAllSection } from './DeleteAllSection';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { selectIsStorageReady } from '../../services/store/persistence/storageSlice';
import { exportData } from '../../services/store/transfer/exportThunks';
import { pickImportFile } from '../../services/store/transfer/importThunks';
import { selectCases } from '../../services/store/userData/userDataSelectors';
import { ScrollScreen } from '../shell/Screen';
import { AnnouncedNotice } from '../ui/AnnouncedNotice';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { useExclusiveTask } from '../ui/useExclusiveTask';

export function DataScreen(): ReactNode {
  const dispatch = useAppDispatch();
  // Android rejects a second share sheet or file picker while one is open.
  const { runTask } = useExclusiveTask();
  const isStorageReady = useAppSelector(selectIsStorageReady);
  const hasCases = useAppSelector(selectCases).length > 0;
  const [isReadingFile, setIsReadingFile] = useState(false);
  const [importError, setImportError] = useState<string | null>(null);

  async function startImport(): Promise<void> {
    setImportError(null);
    setIsReadingFile(true);
    const result = await dispatch(pickImportFile());
    setIsReadingFile(false);
    if (!result.success) setImportError(result.error);
    else if (result.data === 'picked') router.navigate('/import');
  }

  return (
    <ScrollScreen>
      <Section
        title="Export"
        footnote="Exports hold birth dates and do not expire. Store them securely, and delete them when you are done."
      >
        <ListRow
          title="Export CSV"
          subtitle={hasCases ? 'For a spreadsheet' : 'No saved cases to export'}
          icon="share-outline"
          disabled={!hasCases}
          onPress={() => runTask(() => dispatch(exportData('csv')))}
        />
        <ListRow
          title="Export JSON"
          subtitle="For moving to a new phone"
          icon="share-outline"
          disabled={!isStorageReady}
          onPress={() => runTask(() => dispatch(exportData('json')))}
        />
      </Section>
      <Section title="Import">
        <ListRow
          title="Import JSON"
          subtitle={
            isReadingFile ? 'Opening the file…' : 'You see a summary before anything changes'
          }
          icon={isReadingFile ? 'hourglass-outline' : 'download-outline'}
          disabled={!isStorageReady || isReadingFile}
          onPress={() => runTask(startImport)}
        />
      </Section>
      {importError !== null && (
        <AnnouncedNotice title="File not recognised; nothing imported." message={importError} />
      )}
      <DeleteAllSection />
    </ScrollScreen>
  );
}
