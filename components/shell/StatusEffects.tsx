import { useEffect } from 'react';

import { useAdapters } from './AdaptersContext';
import { STORAGE_PROBLEM_TEXTS } from './StorageBanner';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { selectStorageProblem } from '../../services/store/persistence/storageSlice';
import { dismissToast, selectToast } from '../../services/store/toast/toastSlice';
import { useAnnouncement } from '../ui/useAnnouncement';

const SHORT_TOAST_MILLISECONDS = 3000;
const LONG_TOAST_MILLISECONDS = 10000;

/** Announces toasts and storage problems, and expires toasts, once for all screens. */
export function StatusEffects(): null {
  const dispatch = useAppDispatch();
  const { screenReader } = useAdapters();
  const toast = useAppSelector(selectToast);
  const storageProblem = useAppSelector(selectStorageProblem);

  useAnnouncement(storageProblem && STORAGE_PROBLEM_TEXTS[storageProblem].title);

  useEffect(() => {
    if (!toast) return;
    screenReader.announce(
      toast.undoAction ? `${toast.message}. Undo is available.` : toast.message,
    );
    const duration =
      toast.undoAction || toast.isError ? LONG_TOAST_MILLISECONDS : SHORT_TOAST_MILLISECONDS;
    const timeoutId = setTimeout(() => dispatch(dismissToast()), duration);
    return () => clearTimeout(timeoutId);
  }, [dispatch, screenReader, toast]);

  return null;
}
