import type { ColorRole } from '../../../constants/colors';
import type { EntryCommand } from '../../../services/domain/keyCommand';

interface KeyDefinition {
  command: EntryCommand;
  background: ColorRole;
  foreground: ColorRole;
}

const ACTION_KEYS: Record<string, KeyDefinition> = {
  Backspace: { command: { type: 'backspace' }, background: 'keypad', foreground: 'text' },
  Clear: { command: { type: 'clear' }, background: 'keypad', foreground: 'text' },
  Today: { command: { type: 'today' }, background: 'accentMuted', foreground: 'accent' },
  Next: { command: { type: 'next' }, background: 'accent', foreground: 'onAccent' },
};

/** `name` is a digit or the name of an action key. */
export function getKeyDefinition(name: string): KeyDefinition {
  return (
    ACTION_KEYS[name] ?? {
      command: { type: 'digit', digit: name },
      background: 'key',
      foreground: 'text',
    }
  );
}
