import { useEffect } from 'react';

import { createFakeStorage } from './fakeStorage';
import { getLocalDate } from '../../services/domain/calendarDate';
import { NOW } from '../support/builders';

function createFakeClipboard() {
  const clipboard = {
    text: null,
    failsWrites: false,
    async write(text) {
      if (clipboard.failsWrites) throw new Error('clipboard write rejected');
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createPickedFile(text, byteCount = Buffer.byteLength(text)) {
  return {
    name: 'agemark.json',
    byteCount,
    readBytes: jest.fn(async () => new Uint8Array(Buffer.from(text))),
    deleteCachedCopy: jest.fn(async () => undefined),
  };
}

function createFakeFiles() {
  const files = {
    cachedFiles: [],
    /** Null stands for a cancelled picker. */
    pickedFile: null,
    shareFile: jest.fn(async (file) => void files.cachedFiles.push(file)),
    pickFile: async () => files.pickedFile,
    clearCache: async () => void files.cachedFiles.splice(0),
  };
  return files;
}

function createFakeHardwareKeyboard() {
  const listeners = new Set();
  return {
    emitKey(event) {
      const keyEvent = {
        code: '',
        character: '',
        hasShift: false,
        hasShortcutModifier: false,
        ...event,
      };
      [...listeners].forEach((listener) => listener(keyEvent));
    },
    KeyListener({ onKeyPress }) {
      useEffect(() => {
        listeners.add(onKeyPress);
        return () => void listeners.delete(onKeyPress);
      }, [onKeyPress]);
      return null;
    },
  };
}

function createFakeLifecycle() {
  const listeners = new Set();
  return {
    emitForeground: () => listeners.forEach((listener) => listener()),
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeAdapters({ storedText = null, dateOrder = 'dmy' } = {}) {
  let idCount = 0;
  const clock = { time: NOW, getTime: () => clock.time, getToday: () => getLocalDate(clock.time) };
  const announcements = [];
  return {
    appearance: { applyTheme: jest.fn() },
    clipboard: createFakeClipboard(),
    clock,
    files: createFakeFiles(),
    haptics: { playTap: jest.fn() },
    hardwareKeyboard: createFakeHardwareKeyboard(),
    idGenerator: { createId: () => `generated-${++idCount}` },
    lifecycle: createFakeLifecycle(),
    locale: { getDateOrder: () => dateOrder },
    screenReader: { announcements, announce: (message) => void announcements.push(message) },
    storage: createFakeStorage(storedText),
  };
}
