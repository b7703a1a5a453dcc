import { writeUserData } from '../../services/store/persistence/userDataStorage';

export const STORAGE_KEY = 'persist:agemark';

export function createFakeStorage(storedText = null) {
  const items = new Map(storedText === null ? [] : [[STORAGE_KEY, storedText]]);
  const storage = {
    failsReads: false,
    failsWrites: false,
    readDelayMilliseconds: 0,
    writeCount: 0,
    getStoredText: () => items.get(STORAGE_KEY) ?? null,

    async getItem(key) {
      const value = items.get(key) ?? null;
      if (storage.readDelayMilliseconds > 0) {
        await new Promise((resolve) => setTimeout(resolve, storage.readDelayMilliseconds));
      }
      if (storage.failsReads) throw new Error(`getItem failed for key ${key}`);
      return value;
    },
    async setItem(key, value) {
      storage.writeCount++;
      if (storage.failsWrites) throw new Error(`setItem failed for key ${key}`);
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
  return storage;
}

/** The text that the app stores for `userData`. */
export async function createStoredText(userData) {
  const storage = createFakeStorage();
  await writeUserData(storage, userData);
  return storage.getStoredText();
}
