import type { ZodError } from 'zod';

const ITEM_LABELS: Record<string, string> = {
  cases: 'Case',
  templates: 'Template',
  rulePresets: 'Preset',
};

const FIELD_LABELS: Record<string, string> = {
  birthDate: 'birth date',
  cases: 'list of cases',
  correctionMethod: 'correction method',
  createdAt: 'creation time',
  cutoffMonths: 'correction cutoff',
  dateOrder: 'date order',
  dayRule: 'day count rule',
  defaultFormatId: 'default format',
  expiresAt: 'deletion time',
  exportedAt: 'export time',
  gaDays: 'gestational age (days)',
  gaWeeks: 'gestational age (weeks)',
  leftover: 'leftover days rule',
  pattern: 'text',
  retentionDays: 'retention period',
  rulePresets: 'list of presets',
  settings: 'settings section',
  templates: 'list of templates',
  testDates: 'list of test dates',
  updatedAt: 'last saved time',
};

function getFieldLabel(fieldName: PropertyKey | undefined): string {
  return FIELD_LABELS[String(fieldName)] ?? String(fieldName);
}

/** `['cases', 2, 'birthDate']` becomes "Case 3's birth date". */
function describePath(path: PropertyKey[]): string {
  const [collectionName, itemIndex, fieldName, testDateIndex] = path;
  if (typeof itemIndex !== 'number') return `The ${getFieldLabel(path.at(-1))}`;

  const itemLabel = `${ITEM_LABELS[String(collectionName)]} ${itemIndex + 1}`;
  if (fieldName === undefined) return itemLabel;
  if (typeof testDateIndex === 'number') return `${itemLabel}'s test date ${testDateIndex + 1}`;
  return `${itemLabel}'s ${getFieldLabel(fieldName)}`;
}

export function describeInvalidField(error: ZodError): string {
  return `${describePath(error.issues[0]?.path ?? [])} is missing or not valid.`;
}

/** Names the cause for `text` that `JSON.parse` rejected. */
export function describeInvalidJson(text: string): string {
  const [firstLine = ''] = text.trim().split('\n', 1);
  if (firstLine === '') return 'The file is empty.';
  if (/^[{[]/.test(firstLine)) return 'The file is incomplete or damaged. Export it again.';
  if (/[,;\t]/.test(firstLine))
    return 'This looks like a CSV file. Choose the file that Export JSON made.';
  return 'This is not a JSON file. Choose the file that Export JSON made.';
}
