import type { ComponentType } from 'react';

import type { CalendarDate } from '../domain/calendarDate';
import type { DateOrder } from '../domain/dateFormat';
import type { HardwareKeyEvent } from '../domain/keyCommand';
import type { Settings } from '../domain/settings';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clipboard {
  /** Rejects when the clipboard does not hold `text` afterwards. */
  write(text: string): Promise<void>;
}

export type ExportFormat = 'csv' | 'json';

export interface SharedFile {
  name: string;
  format: ExportFormat;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  deleteCachedCopy(): Promise<void>;
}

export interface Files {
  /** Resolves when the share sheet closes, whether the user shared the file or cancelled. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every exported and picked file from the cache. */
  clearCache(): Promise<void>;
}

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** The Gregorian date in the device's current time zone. */
  getToday(): CalendarDate;
}

export interface IdGenerator {
  createId(): string;
}

export interface Locale {
  getDateOrder(): DateOrder;
}

export interface Haptics {
  playTap(): void;
}

export interface KeyListenerProps {
  onKeyPress: (event: HardwareKeyEvent) => void;
}

export interface HardwareKeyboard {
  /** Captures hardware keys while it is mounted, and renders nothing. */
  KeyListener: ComponentType<KeyListenerProps>;
}

export interface ScreenReader {
  announce(message: string): void;
}

export interface Lifecycle {
  /** Returns a function that removes `listener`. */
  addForegroundListener(listener: () => void): () => void;
}

export interface SystemAppearance {
  /** Themes what the system draws: the keyboard, the share sheet and the window background. */
  applyTheme(theme: Settings['theme'], backgroundColor: string): void;
}

export interface Adapters {
  appearance: SystemAppearance;
  clipboard: Clipboard;
  clock: Clock;
  files: Files;
  haptics: Haptics;
  hardwareKeyboard: HardwareKeyboard;
  idGenerator: IdGenerator;
  lifecycle: Lifecycle;
  locale: Locale;
  screenReader: ScreenReader;
  storage: KeyValueStorage;
}
