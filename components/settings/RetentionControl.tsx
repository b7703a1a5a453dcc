import { type ReactNode, useState } from 'react';

import { formatCount } from '../../services/domain/numberFormat';
import { RETENTION_DAYS, type RetentionDays } from '../../services/domain/settings';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import {
  changeRetention,
  countCasesDeletedByRetention,
} from '../../services/store/userData/retentionThunks';
import { selectSettings } from '../../services/store/userData/userDataSelectors';
import { Dialog } from '../ui/Dialog';
import { SegmentedControl } from '../ui/SegmentedControl';

const RETENTION_OPTIONS = RETENTION_DAYS.map((value) => ({
  value,
  label: `${value} days`,
  explanation: 'Counted from when a case was last saved.',
}));

export function RetentionControl(): ReactNode {
  const dispatch = useAppDispatch();
  const { retentionDays } = useAppSelector(selectSettings);
  const [pendingChange, setPendingChange] = useState<{
    days: RetentionDays;
    deletedCount: number;
  } | null>(null);

  function applyChange(days: RetentionDays): void {
    setPendingChange(null);
    void dispatch(changeRetention(days));
  }

  function requestChange(days: RetentionDays): void {
    const deletedCount = dispatch(countCasesDeletedByRetention(days));
    if (deletedCount > 0) setPendingChange({ days, deletedCount });
    else applyChange(days);
  }

  return (
    <>
      <SegmentedControl
        title="Delete after"
        options={RETENTION_OPTIONS}
        value={retentionDays}
        onChange={requestChange}
      />
      {pendingChange && (
        <Dialog
          title={`Delete ${formatCount(pendingChange.deletedCount, 'case')} now?`}
          message={`Every case last saved ${pendingChange.days} or more days ago will be deleted. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => applyChange(pendingChange.days)}
          onCancel={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
