import { type Age, deriveAge, getTotalMonths } from './age';
import { type AgeInput, calculateValidAgeResult } from './ageResult';
import { formatShortAge, formatSpokenAge, formatWordedWeeks, getNoCorrectionNote } from './ageText';
import { countDaysBetween } from './calendarDate';
import { calculateCorrection, type PretermAgeInput } from './correctedAge';
import { type DateOrder, formatShortDate } from './dateFormat';
import {
  type CalculationStep,
  describeDerivation,
  type OperandLabels,
  type StepLine,
} from './derivationStep';
import {
  formatGestationalAge,
  type GestationalAge,
  getDueDate,
  getPrematurityDays,
} from './gestationalAge';
import { formatCount } from './numberFormat';
import { ROUND_UP_THRESHOLDS, roundAge } from './rounding';
import type { CorrectionMethod, RoundingRule } from './rules';

const CHRONOLOGICAL_LABELS: OperandLabels = {
  end: 'Test date',
  start: 'Birth date',
  result: 'Age',
};

const CORRECTION_LABELS: Record<CorrectionMethod, OperandLabels> = {
  subtractDays: { end: 'Adjusted date', start: 'Birth date', result: 'Corrected' },
  fromDueDate: { end: 'Test date', start: 'Due date', result: 'Corrected' },
  fourWeekMonths: { end: 'Age', start: 'Time early', result: 'Corrected' },
};

const CORRECTION_NOTES: Record<CorrectionMethod, string> = {
  subtractDays: 'The adjusted date is the test date minus those days.',
  fromDueDate: 'The corrected age is counted from the due date.',
  fourWeekMonths: 'Those days are split into months of 28 days, then taken from the age.',
};

function describeRounding(age: Age, roundingRule: Exclude<RoundingRule, 'show'>): string {
  if (roundingRule === 'drop') return 'Leftover days are dropped.';
  const days = formatCount(age.days, 'day');
  const threshold = ROUND_UP_THRESHOLDS[roundingRule];
  return getTotalMonths(roundAge(age, roundingRule)) > getTotalMonths(age)
    ? `${days} is ${threshold} or more, so one month is added.`
    : `${days} is fewer than ${threshold}, so no month is added.`;
}

function getRoundingSteps(title: string, age: Age, roundingRule: RoundingRule): CalculationStep[] {
  if (roundingRule === 'show') return [];
  const roundedAge = roundAge(age, roundingRule);
  const result = {
    label: 'Shown as',
    value: formatShortAge(roundedAge),
    spokenValue: formatSpokenAge(roundedAge),
  };
  return [{ kind: 'lines', title, lines: [], result, note: describeRounding(age, roundingRule) }];
}

function createWeeksLine(label: string, weeks: GestationalAge): StepLine {
  return { label, value: formatGestationalAge(weeks), spokenValue: formatWordedWeeks(weeks) };
}

function getCorrectionSteps(input: PretermAgeInput, dateOrder: DateOrder): CalculationStep[] {
  const { birthDate, gestationalAge, rules } = input;
  const { derivation, isClamped, age } = calculateCorrection(input);
  const title = 'Corrected age';
  const labels = CORRECTION_LABELS[rules.correctionMethod];

  const prematurityStep: CalculationStep = {
    kind: 'lines',
    title: 'Prematurity',
    lines: [
      createWeeksLine('Born at', gestationalAge),
      {
        label: 'Due at 40 weeks',
        value: formatShortDate(getDueDate(birthDate, gestationalAge), dateOrder),
      },
    ],
    result: {
      label: 'Born early by',
      value: formatCount(getPrematurityDays(gestationalAge), 'day'),
    },
    note: CORRECTION_NOTES[rules.correctionMethod],
  };
  const clampedStep: CalculationStep = {
    kind: 'lines',
    title,
    lines: [],
    result: { label: labels.result, value: formatShortAge(age), spokenValue: formatSpokenAge(age) },
    note: 'In 4-week months the time early is more than the age, so the result stops at zero.',
  };
  return [
    prematurityStep,
    isClamped ? clampedStep : describeDerivation(derivation, { title, labels, dateOrder }),
    ...getRoundingSteps('Leftover days, corrected', age, rules.leftover),
  ];
}

function getPretermSteps(input: PretermAgeInput, dateOrder: DateOrder): CalculationStep[] {
  const ageResult = calculateValidAgeResult(input);
  const gestationalAgeLine = createWeeksLine('Born at', input.gestationalAge);
  switch (ageResult.kind) {
    case 'corrected':
      return getCorrectionSteps(input, dateOrder);
    case 'postmenstrual': {
      const daysSinceBirth = countDaysBetween(input.birthDate, input.testDate);
      const dueDate = getDueDate(input.birthDate, input.gestationalAge);
      return [
        {
          kind: 'lines',
          title: 'Postmenstrual age',
          lines: [
            gestationalAgeLine,
            { label: 'Plus time since birth', value: formatCount(daysSinceBirth, 'day') },
          ],
          result: createWeeksLine('PMA', ageResult.postmenstrualAge),
          note: `A corrected age starts on the due date, ${formatShortDate(dueDate, dateOrder)}.`,
        },
      ];
    }
    default: {
      const note = `${getNoCorrectionNote(ageResult)}.`;
      return [
        { kind: 'lines', title: 'Prematurity', lines: [gestationalAgeLine], result: null, note },
      ];
    }
  }
}

/** The steps from `input` to its result. `testDate` must not precede `birthDate`. */
export function getCalculationSteps(input: AgeInput, dateOrder: DateOrder): CalculationStep[] {
  const { birthDate, testDate, gestationalAge, rules } = input;
  const derivation = deriveAge(birthDate, testDate, rules.dayRule);
  return [
    describeDerivation(derivation, {
      title: 'Chronological age',
      labels: CHRONOLOGICAL_LABELS,
      dateOrder,
    }),
    ...getRoundingSteps('Leftover days', derivation.age, rules.leftover),
    ...(gestationalAge ? getPretermSteps({ ...input, gestationalAge }, dateOrder) : []),
  ];
}
