import { calculateAge, getTotalMonths } from './age';
import { type CalendarDate, countDaysBetween } from './calendarDate';
import { calculateCorrection } from './correctedAge';
import {
  calculatePostmenstrualAge,
  type GestationalAge,
  getPrematurityDays,
  isPreterm,
} from './gestationalAge';
import { roundAge, type RoundedAge } from './rounding';
import { formatCorrectedRuleLabel, formatRuleLabel } from './ruleLabel';
import type { Rules } from './rules';

export interface AgeInput {
  birthDate: CalendarDate;
  testDate: CalendarDate;
  gestationalAge: GestationalAge | null;
  rules: Rules;
}

export type ValidAgeResult = { chronologicalAge: RoundedAge; ruleLabel: string } & (
  | { kind: 'chronological'; isBornAtTerm: boolean }
  | { kind: 'postmenstrual'; postmenstrualAge: GestationalAge }
  | { kind: 'corrected'; correctedAge: RoundedAge }
  | { kind: 'cutoffReached'; cutoffMonths: number }
);

export type AgeResult = ValidAgeResult | { kind: 'beforeBirth' };

export const BEFORE_BIRTH_ERROR = 'Test date is before birth date';

export function calculateAgeResult(input: AgeInput): AgeResult {
  const { birthDate, testDate, gestationalAge, rules } = input;
  const daysSinceBirth = countDaysBetween(birthDate, testDate);
  if (daysSinceBirth < 0) return { kind: 'beforeBirth' };

  const exactAge = calculateAge(birthDate, testDate, rules.dayRule);
  const chronologicalAge = roundAge(exactAge, rules.leftover);
  const ruleLabel = formatRuleLabel(rules);

  if (gestationalAge === null || !isPreterm(gestationalAge)) {
    const isBornAtTerm = gestationalAge !== null;
    return { kind: 'chronological', chronologicalAge, ruleLabel, isBornAtTerm };
  }
  if (rules.cutoffMonths !== null && getTotalMonths(exactAge) >= rules.cutoffMonths) {
    return { kind: 'cutoffReached', chronologicalAge, ruleLabel, cutoffMonths: rules.cutoffMonths };
  }
  if (daysSinceBirth < getPrematurityDays(gestationalAge)) {
    const postmenstrualAge = calculatePostmenstrualAge(gestationalAge, daysSinceBirth);
    return { kind: 'postmenstrual', chronologicalAge, ruleLabel, postmenstrualAge };
  }
  const correction = calculateCorrection({ birthDate, testDate, gestationalAge, rules });
  return {
    kind: 'corrected',
    chronologicalAge,
    ruleLabel: formatCorrectedRuleLabel(rules),
    correctedAge: roundAge(correction.age, rules.leftover),
  };
}

/** For callers that have established that `testDate` does not precede `birthDate`. */
export function calculateValidAgeResult(input: AgeInput): ValidAgeResult {
  const result = calculateAgeResult(input);
  if (result.kind === 'beforeBirth') throw new RangeError('testDate must not precede birthDate');
  return result;
}
