import {
  type CorrectionMethod,
  type DayRule,
  DEFAULT_RULES,
  type RoundingRule,
  type Rules,
} from './rules';

export const DAY_RULE_LABELS: Record<DayRule, string> = {
  borrow30: 'Borrow-30',
  calendar: 'Calendar',
};

const ROUNDING_RULE_LABELS: Record<RoundingRule, string> = {
  show: 'days shown',
  drop: 'days dropped',
  up15: 'round up at 15+',
  up16: 'round up at 16+',
};

export const CORRECTION_METHOD_LABELS: Record<CorrectionMethod, string> = {
  subtractDays: 'Subtract days',
  fromDueDate: 'From due date',
  fourWeekMonths: '4-week months',
};

/** "Borrow-30 · days shown" */
export function formatRuleLabel(rules: Rules): string {
  return `${DAY_RULE_LABELS[rules.dayRule]} · ${ROUNDING_RULE_LABELS[rules.leftover]}`;
}

/** The label of a corrected age also names a non-default `correctionMethod`. */
export function formatCorrectedRuleLabel(rules: Rules): string {
  return rules.correctionMethod === DEFAULT_RULES.correctionMethod
    ? formatRuleLabel(rules)
    : `${formatRuleLabel(rules)} · ${CORRECTION_METHOD_LABELS[rules.correctionMethod]}`;
}

/** Also names the cutoff, to tell presets apart. */
export function formatFullRuleLabel(rules: Rules): string {
  const cutoffLabel =
    rules.cutoffMonths === null ? 'always corrected' : `corrected to ${rules.cutoffMonths} months`;
  return `${formatCorrectedRuleLabel(rules)} · ${cutoffLabel}`;
}
