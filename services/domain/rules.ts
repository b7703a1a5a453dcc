export const DAY_RULES = ['borrow30', 'calendar'] as const;
export const ROUNDING_RULES = ['show', 'drop', 'up15', 'up16'] as const;
export const CUTOFF_MONTHS = [18, 24, 36, null] as const;
export const CORRECTION_METHODS = ['subtractDays', 'fromDueDate', 'fourWeekMonths'] as const;

export type DayRule = (typeof DAY_RULES)[number];
export type RoundingRule = (typeof ROUNDING_RULES)[number];
export type CutoffMonths = (typeof CUTOFF_MONTHS)[number];
export type CorrectionMethod = (typeof CORRECTION_METHODS)[number];

export interface Rules {
  dayRule: DayRule;
  leftover: RoundingRule;
  /** Null means that correction never stops. */
  cutoffMonths: CutoffMonths;
  correctionMethod: CorrectionMethod;
}

export const DEFAULT_RULES: Rules = {
  dayRule: 'borrow30',
  leftover: 'show',
  cutoffMonths: 24,
  correctionMethod: 'subtractDays',
};

/** Copies the rule fields out of settings, a case or a preset. */
export function pickRules({ dayRule, leftover, cutoffMonths, correctionMethod }: Rules): Rules {
  return { dayRule, leftover, cutoffMonths, correctionMethod };
}

export function areRulesEqual(first: Rules, second: Rules): boolean {
  return (
    first.dayRule === second.dayRule &&
    first.leftover === second.leftover &&
    first.cutoffMonths === second.cutoffMonths &&
    first.correctionMethod === second.correctionMethod
  );
}
