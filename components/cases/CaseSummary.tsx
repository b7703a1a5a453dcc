import type { ReactNode } from 'react';

import { useCurrentTime } from './useCurrentTime';
import { getLocalDate } from '../../services/domain/calendarDate';
import { formatShortDate } from '../../services/domain/dateFormat';
import { formatGestationalAge } from '../../services/domain/gestationalAge';
import { formatCount } from '../../services/domain/numberFormat';
import { getExpiryTime } from '../../services/domain/retention';
import { formatRuleLabel } from '../../services/domain/ruleLabel';
import {
  type CaseContent,
  formatCaseBirthDate,
  getCaseGestationalAge,
} from '../../services/domain/savedCase';
import { useAppSelector } from '../../services/store/hooks';
import { selectDateOrder, selectSettings } from '../../services/store/userData/userDataSelectors';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function CaseSummary({ content }: { content: CaseContent }): ReactNode {
  const now = useCurrentTime();
  const dateOrder = useAppSelector(selectDateOrder);
  const { retentionDays } = useAppSelector(selectSettings);

  const gestationalAge = getCaseGestationalAge(content);
  const gestationText = gestationalAge ? ` at ${formatGestationalAge(gestationalAge)}` : '';
  const deletionDate = getLocalDate(getExpiryTime(now, retentionDays));
  return (
    <Section>
      <ListRow
        title={`Born ${formatCaseBirthDate(content, dateOrder)}${gestationText}`}
        subtitle={`${formatCount(content.testDates.length, 'test date')} · ${formatRuleLabel(content)}`}
      />
      <ListRow
        title={`Kept for ${retentionDays} days`}
        subtitle={`Deleted from this device on ${formatShortDate(deletionDate, dateOrder)}`}
      />
    </Section>
  );
}
