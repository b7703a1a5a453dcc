import type { ReactNode } from 'react';

import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const SHORTCUTS = [
  { action: 'Type a date', keys: '0–9' },
  { action: 'Finish a day or month', keys: '/  .  -' },
  { action: 'Delete a digit', keys: 'Backspace' },
  { action: 'Next field', keys: 'Tab or Enter' },
  { action: 'Previous field', keys: 'Shift+Tab' },
  { action: 'Today’s date', keys: 'T' },
  { action: 'Copy the result', keys: '⌘C or Ctrl+C' },
];

export function KeyboardShortcutsSection(): ReactNode {
  return (
    <Section title="Keyboard shortcuts">
      {SHORTCUTS.map(({ action, keys }) => (
        <ListRow key={action} title={action} badge={{ label: keys }} />
      ))}
    </Section>
  );
}
