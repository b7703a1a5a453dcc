import type { ReactNode } from 'react';

import type { ImportPlan } from '../../services/domain/importPlan';
import { formatInteger } from '../../services/domain/numberFormat';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Section } from '../ui/Section';

type SummaryRow = Pick<ListRowProps, 'title' | 'subtitle' | 'color'> & { count: number };

export function ImportSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { caseCounts, templateCounts, rulePresetCounts } = plan;
  const optionalRows: SummaryRow[] = [
    { count: caseCounts.updated, title: 'Cases updated', subtitle: 'The file has the newer copy' },
    {
      count: caseCounts.unchanged,
      title: 'Cases unchanged',
      subtitle: 'This device has the same or a newer copy',
    },
    { count: templateCounts.added, title: 'New templates' },
    { count: rulePresetCounts.added, title: 'New presets' },
    {
      count: caseCounts.expired,
      title: 'Expired, not imported',
      subtitle: 'Past their deletion date',
      color: 'warning',
    },
    { count: caseCounts.deleted, title: 'Cases deleted', color: 'danger' },
    { count: templateCounts.deleted, title: 'Templates deleted', color: 'danger' },
    { count: rulePresetCounts.deleted, title: 'Presets deleted', color: 'danger' },
  ];
  return (
    <Section>
      <ListRow title="New cases" value={formatInteger(caseCounts.added)} />
      {optionalRows
        .filter(({ count }) => count > 0)
        .map(({ count, ...row }) => (
          <ListRow key={row.title} {...row} value={formatInteger(count)} />
        ))}
    </Section>
  );
}
