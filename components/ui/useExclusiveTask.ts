import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while an earlier one is running, so a double tap cannot save or share twice. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const isLockedRef = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
