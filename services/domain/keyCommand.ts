/** What a touch key or a hardware key asks the calculator to do. */
export type EntryCommand =
  | { type: 'digit'; digit: string }
  | { type: 'separator' | 'backspace' | 'clear' | 'today' | 'next' | 'previous' };

export type KeyCommand = EntryCommand | { type: 'copy' };

export interface HardwareKeyEvent {
  /** The physical key, named as in `KeyboardEvent.code`. */
  code: string;
  /** The text that the key produces under the active layout, or an empty string. */
  character: string;
  hasShift: boolean;
  /** Whether Command or Control is held. */
  hasShortcutModifier: boolean;
}

const DIGIT_SCRIPTS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
const DATE_SEPARATORS = ['/', '.', '-'];

const LATIN_DIGITS_BY_CHARACTER = new Map(
  DIGIT_SCRIPTS.flatMap((script) =>
    [...script].map((character, value) => [character, String(value)] as const),
  ),
);

/** Falls back to the key position when a modifier or a non-Latin layout produces no Latin letter. */
function isLetterKey({ code, character }: HardwareKeyEvent, upperCaseLetter: string): boolean {
  return /^[a-z]$/i.test(character)
    ? character.toUpperCase() === upperCaseLetter
    : code === `Key${upperCaseLetter}`;
}

export function getKeyCommand(event: HardwareKeyEvent): KeyCommand | null {
  if (event.hasShortcutModifier) return isLetterKey(event, 'C') ? { type: 'copy' } : null;
  if (event.code === 'Backspace') return { type: 'backspace' };
  if (event.code === 'Enter') return { type: 'next' };
  if (event.code === 'Tab') return { type: event.hasShift ? 'previous' : 'next' };

  const digit = LATIN_DIGITS_BY_CHARACTER.get(event.character);
  if (digit !== undefined) return { type: 'digit', digit };
  if (DATE_SEPARATORS.includes(event.character)) return { type: 'separator' };
  return isLetterKey(event, 'T') ? { type: 'today' } : null;
}
