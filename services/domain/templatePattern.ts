import { getTotalMonths } from './age';
import type { ValidAgeResult } from './ageResult';
import { formatShortAge } from './ageText';
import type { CalendarDate } from './calendarDate';
import { type DateOrder, formatShortDate } from './dateFormat';
import { formatPostmenstrualAge } from './gestationalAge';

/** Everything that copied text can refer to. */
export interface CopyContext {
  result: ValidAgeResult;
  testDate: CalendarDate;
  dateOrder: DateOrder;
  caseCode: string | null;
}

interface TemplateToken {
  token: string;
  label: string;
  getValue: (context: CopyContext) => string | number;
}

export const DAYS_TOKEN = '{d}';
const TOKEN_PATTERN = /\{[^{}]*\}/g;

function formatCorrectedValue({ result }: CopyContext): string {
  if (result.kind === 'corrected') return formatShortAge(result.correctedAge);
  if (result.kind === 'postmenstrual') return formatPostmenstrualAge(result.postmenstrualAge);
  return 'n/a';
}

export const TEMPLATE_TOKENS: readonly TemplateToken[] = [
  { token: '{y}', label: 'Years', getValue: ({ result }) => result.chronologicalAge.years },
  { token: '{m}', label: 'Months', getValue: ({ result }) => result.chronologicalAge.months },
  {
    token: DAYS_TOKEN,
    label: 'Days',
    getValue: ({ result }) => result.chronologicalAge.days ?? DAYS_TOKEN,
  },
  {
    token: '{totalMonths}',
    label: 'Age in months',
    getValue: ({ result }) => getTotalMonths(result.chronologicalAge),
  },
  { token: '{rule}', label: 'Rule line', getValue: ({ result }) => result.ruleLabel },
  {
    token: '{test}',
    label: 'Test date',
    getValue: ({ testDate, dateOrder }) => formatShortDate(testDate, dateOrder),
  },
  { token: '{code}', label: 'Case code', getValue: ({ caseCode }) => caseCode ?? '' },
  { token: '{corrected}', label: 'Corrected age', getValue: formatCorrectedValue },
];

function findToken(text: string): TemplateToken | undefined {
  return TEMPLATE_TOKENS.find(({ token }) => token === text);
}

/** Replaces each known token in `pattern` and leaves unknown tokens as typed. */
export function renderPattern(pattern: string, context: CopyContext): string {
  return pattern.replace(TOKEN_PATTERN, (text) =>
    String(findToken(text)?.getValue(context) ?? text),
  );
}

export function findUnknownTokens(pattern: string): string[] {
  return [...new Set(pattern.match(TOKEN_PATTERN))].filter((text) => !findToken(text));
}
