import { type ReactNode, useState } from 'react';

import { formatCount } from '../../services/domain/numberFormat';
import type { UserData } from '../../services/domain/userData';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { selectIsStorageReady } from '../../services/store/persistence/storageSlice';
import { deleteAllData } from '../../services/store/userData/deleteAllData';
import { selectUserData } from '../../services/store/userData/userDataSelectors';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function formatItemCounts({ cases, templates, rulePresets }: UserData): string {
  return [
    formatCount(cases.length, 'case'),
    formatCount(templates.length, 'template'),
    formatCount(rulePresets.length, 'preset'),
  ].join(', ');
}

export function DeleteAllSection(): ReactNode {
  const dispatch = useAppDispatch();
  const userData = useAppSelector(selectUserData);
  const isStorageReady = useAppSelector(selectIsStorageReady);
  const [isConfirming, setIsConfirming] = useState(false);
  const items = isStorageReady ? formatItemCounts(userData) : 'The saved data that is not open';
  return (
    <>
      <Section title="Delete">
        <ListRow
          title="Delete all data"
          subtitle="Cases, templates, presets and settings"
          color="danger"
          icon="trash-outline"
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      {isConfirming && (
        <Dialog
          title="Delete all data?"
          message={`${items}, your settings, the tape and the current calculation will be deleted. This cannot be undone.`}
          confirmLabel="Delete all"
          onConfirm={() => {
            setIsConfirming(false);
            void dispatch(deleteAllData());
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
