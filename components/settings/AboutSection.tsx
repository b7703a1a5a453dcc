import type { ReactNode } from 'react';

import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AboutSection(): ReactNode {
  return (
    <Section title="About Agemark">
      <ListRow
        title="A date calculator only"
        subtitle="Agemark does not score, diagnose or give medical advice. Check each result against your test manual."
      />
      <ListRow
        title="Your data stays here"
        subtitle="There is no account and no network connection. Data leaves this device only when you copy or export it."
      />
    </Section>
  );
}
