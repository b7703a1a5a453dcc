import {
  type Age,
  type AgeDerivation,
  calculateAge,
  createAge,
  deriveAge,
  subtractColumns,
} from './age';
import { addDays, type CalendarDate } from './calendarDate';
import { type GestationalAge, getDueDate, getPrematurityDays } from './gestationalAge';
import type { Rules } from './rules';

export interface PretermAgeInput {
  birthDate: CalendarDate;
  testDate: CalendarDate;
  gestationalAge: GestationalAge;
  rules: Rules;
}

export interface Correction {
  derivation: AgeDerivation;
  /** Whether 4-week months subtracted more than the chronological age, which makes `age` 0;0;0. */
  isClamped: boolean;
  age: Age;
}

const DAYS_PER_FOUR_WEEK_MONTH = 28;

function applyCorrectionMethod({
  birthDate,
  testDate,
  gestationalAge,
  rules,
}: PretermAgeInput): AgeDerivation {
  const prematurityDays = getPrematurityDays(gestationalAge);
  switch (rules.correctionMethod) {
    case 'subtractDays':
      return deriveAge(birthDate, addDays(testDate, -prematurityDays), rules.dayRule);
    case 'fromDueDate':
      return deriveAge(getDueDate(birthDate, gestationalAge), testDate, rules.dayRule);
    case 'fourWeekMonths':
      return subtractColumns(
        calculateAge(birthDate, testDate, rules.dayRule),
        createAge(
          Math.floor(prematurityDays / DAYS_PER_FOUR_WEEK_MONTH),
          prematurityDays % DAYS_PER_FOUR_WEEK_MONTH,
        ),
      );
  }
}

/** The unrounded corrected age. `testDate` must not precede the due date. */
export function calculateCorrection(input: PretermAgeInput): Correction {
  const derivation = applyCorrectionMethod(input);
  const isClamped = derivation.age.years < 0;
  return { derivation, isClamped, age: isClamped ? createAge(0, 0) : derivation.age };
}
