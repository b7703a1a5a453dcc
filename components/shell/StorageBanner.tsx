import { type ReactNode, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { retryStorage } from '../../services/store/persistence/loadThunks';
import {
  selectStorageProblem,
  type StorageProblem,
} from '../../services/store/persistence/storageSlice';
import { eraseUserData } from '../../services/store/persistence/writeThunks';
import { showResultToast } from '../../services/store/toast/toastSlice';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

const READ_FAILURE_TITLE = 'Saved data could not be opened';
const READ_ONLY_NOTE = 'Your saved rules are not in use, and nothing is saved.';

export const STORAGE_PROBLEM_TEXTS: Record<StorageProblem, { title: string; message: string }> = {
  unreadable: {
    title: READ_FAILURE_TITLE,
    message: `This device could not read it. ${READ_ONLY_NOTE}`,
  },
  corrupt: { title: READ_FAILURE_TITLE, message: `It is damaged. ${READ_ONLY_NOTE}` },
  newerVersion: {
    title: READ_FAILURE_TITLE,
    message: `It needs a newer version of Agemark. ${READ_ONLY_NOTE}`,
  },
  timedOut: { title: 'Saved data is still loading', message: READ_ONLY_NOTE },
  unsavedChanges: {
    title: 'Your last change was not saved',
    message: 'It applies until you close the app. Free some space and try again.',
  },
};

export function StorageBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  if (!problem) return null;

  async function confirmErase(): Promise<void> {
    setIsConfirmingErase(false);
    dispatch(showResultToast(await dispatch(eraseUserData()), 'Started fresh'));
  }

  const hasReadFailed = problem !== 'timedOut' && problem !== 'unsavedChanges';
  return (
    <>
      <Notice tone="warning" {...STORAGE_PROBLEM_TEXTS[problem]}>
        <Button
          isCompact
          tone="neutral"
          label="Try again"
          onPress={() => dispatch(retryStorage())}
        />
        {hasReadFailed && (
          <Button
            isCompact
            tone="neutral"
            label="Start fresh"
            onPress={() => setIsConfirmingErase(true)}
          />
        )}
      </Notice>
      {isConfirmingErase && (
        <Dialog
          title="Start fresh?"
          message="The cases, templates, presets and settings that could not be opened will be deleted. This cannot be undone."
          confirmLabel="Delete saved data"
          onConfirm={confirmErase}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </>
  );
}
