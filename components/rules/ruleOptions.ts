import { CORRECTION_METHOD_LABELS, DAY_RULE_LABELS } from '../../services/domain/ruleLabel';
import {
  type CorrectionMethod,
  CUTOFF_MONTHS,
  type CutoffMonths,
  type DayRule,
  type RoundingRule,
} from '../../services/domain/rules';
import type { SegmentOption } from '../ui/SegmentedControl';

export const DAY_RULE_OPTIONS: SegmentOption<DayRule>[] = [
  {
    value: 'borrow30',
    label: DAY_RULE_LABELS.borrow30,
    explanation: 'Borrows 30 days, as on a record form.',
  },
  {
    value: 'calendar',
    label: DAY_RULE_LABELS.calendar,
    explanation: 'Counts whole months, then the real days left.',
  },
];

export const ROUNDING_RULE_OPTIONS: SegmentOption<RoundingRule>[] = [
  { value: 'show', label: 'Show', explanation: 'Keeps the days: 7;4;15 stays 7;4;15.' },
  { value: 'drop', label: 'Drop', explanation: 'Never rounds up: 7;4;29 is shown as 7;4.' },
  { value: 'up15', label: 'Up at 15', explanation: '7;4;14 is shown as 7;4, and 7;4;15 as 7;5.' },
  { value: 'up16', label: 'Up at 16', explanation: '7;4;15 is shown as 7;4, and 7;4;16 as 7;5.' },
];

export const CUTOFF_OPTIONS: SegmentOption<CutoffMonths>[] = CUTOFF_MONTHS.map((value) =>
  value === null
    ? { value, label: 'Never', explanation: 'Corrects for prematurity at every age.' }
    : {
        value,
        label: `${value} mo`,
        spokenLabel: `${value} months`,
        explanation: `No preterm correction from ${value} months of age.`,
      },
);

export const CORRECTION_METHOD_OPTIONS: SegmentOption<CorrectionMethod>[] = [
  {
    value: 'subtractDays',
    label: CORRECTION_METHOD_LABELS.subtractDays,
    explanation: 'Moves the test date back by the days born early.',
  },
  {
    value: 'fromDueDate',
    label: CORRECTION_METHOD_LABELS.fromDueDate,
    explanation: 'Counts the age from the due date.',
  },
  {
    value: 'fourWeekMonths',
    label: CORRECTION_METHOD_LABELS.fourWeekMonths,
    explanation: 'Subtracts a month for every 4 weeks born early.',
  },
];
