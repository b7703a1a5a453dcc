import type { Age } from './age';
import { formatSpokenAge } from './ageText';
import type { CalculationStep } from './derivationStep';

function formatSpokenColumns({ years, months, days }: Age): string {
  return `year ${years}, month ${months}, day ${days}`;
}

/** The step as sentences for a screen reader. */
export function formatSpokenStep(step: CalculationStep): string {
  if (step.kind === 'lines') {
    const lines = step.result ? [...step.lines, step.result] : step.lines;
    const sentences = lines.map((line) => `${line.label}: ${line.spokenValue ?? line.value}.`);
    return [...sentences, step.note].join(' ');
  }
  const { labels, subtraction, note } = step;
  return [
    `${labels.end} is ${formatSpokenColumns(subtraction.minuend)}.`,
    note,
    `From ${formatSpokenColumns(subtraction.minuendAfterBorrows)},`,
    `subtract the ${labels.start.toLowerCase()}: ${formatSpokenColumns(subtraction.subtrahend)}.`,
    `${labels.result}: ${formatSpokenAge(subtraction.age)}.`,
  ].join(' ');
}
