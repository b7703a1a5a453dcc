import type { ReactNode } from 'react';

import { type CopyHistoryEntry, selectCopyHistory } from '../../services/store/copy/copySlice';
import { clearCopyHistoryWithUndo, writeClipboard } from '../../services/store/copy/copyThunks';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { returnToCalculator } from '../shell/navigation';
import { ScrollScreen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function formatCopyTime({ copiedAt }: CopyHistoryEntry): string {
  return new Date(copiedAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function CopyHistoryScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectCopyHistory);

  if (entries.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="receipt-outline"
          title="Nothing copied yet."
          message="Each age you copy is listed here until you close the app."
          actionLabel="Back to calculator"
          onAction={returnToCalculator}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <Button
          label="Clear"
          tone="secondary"
          onPress={() => dispatch(clearCopyHistoryWithUndo())}
        />
      }
    >
      <Section
        title="Newest first"
        footnote="Tap an entry to copy it again. Closing the app clears the tape."
      >
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.text}
            titleVariant="bodyStrong"
            subtitle={formatCopyTime(entry)}
            badge={entry.caseCode === null ? undefined : { label: entry.caseCode }}
            icon="copy-outline"
            onPress={() => dispatch(writeClipboard(entry.text))}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
