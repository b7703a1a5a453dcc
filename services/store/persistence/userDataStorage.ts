import { createPersistoid, getStoredState } from 'redux-persist';
import * as z from 'zod';

import type { KeyValueStorage } from '../../adapters/types';
import { DEFAULT_USER_DATA, type UserData, userDataSchema } from '../../domain/userData';

// This file calls redux-persist's reader and writer directly. `persistReducer` writes defaults over
// the stored data after a failed read, and does not tell the caller whether a write succeeded.

const STORAGE_KEY = 'agemark';
const STORAGE_VERSION = 1;

export type ReadFailure = 'unreadable' | 'corrupt' | 'newerVersion';
export type ReadResult =
  { success: true; data: UserData } | { success: false; failure: ReadFailure };

const versionSchema = z.object({ _persist: z.object({ version: z.int().positive() }) });

function validateStoredState(storedState: object): ReadResult {
  const versioned = versionSchema.safeParse(storedState);
  if (!versioned.success) return { success: false, failure: 'corrupt' };
  if (versioned.data._persist.version > STORAGE_VERSION)
    return { success: false, failure: 'newerVersion' };

  const parsed = userDataSchema.safeParse(storedState);
  return parsed.success
    ? { success: true, data: parsed.data }
    : { success: false, failure: 'corrupt' };
}

export async function readUserData(storage: KeyValueStorage): Promise<ReadResult> {
  try {
    const storedState = await getStoredState({ key: STORAGE_KEY, storage });
    return storedState
      ? validateStoredState(storedState)
      : { success: true, data: DEFAULT_USER_DATA };
  } catch (error) {
    return { success: false, failure: error instanceof SyntaxError ? 'corrupt' : 'unreadable' };
  }
}

/** Writes all of `data` in one `setItem` call, and resolves to whether that call succeeded. */
export async function writeUserData(storage: KeyValueStorage, data: UserData): Promise<boolean> {
  let isWritten = true;
  const persistoid = createPersistoid({
    key: STORAGE_KEY,
    storage,
    writeFailHandler: () => {
      isWritten = false;
    },
  });
  persistoid.update({ ...data, _persist: { version: STORAGE_VERSION } });
  await persistoid.flush();
  return isWritten;
}
