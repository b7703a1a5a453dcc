import { calculateValidAgeResult } from './ageResult';
import {
  BUILT_IN_FORMATS,
  type BuiltInFormatId,
  DEFAULT_FORMAT_ID,
  formatAgeResult,
  isBuiltInFormatId,
} from './copyFormat';
import type { DateOrder } from './dateFormat';
import type { Rules } from './rules';
import type { Template } from './template';
import { type CopyContext, DAYS_TOKEN, renderPattern } from './templatePattern';

/** A built-in format or a template, applied to one result. */
export interface CopyOption {
  formatId: string;
  name: string;
  text: string;
  /** When this is not null, `text` is incomplete and must not be copied. */
  disabledReason: string | null;
}

export function getBuiltInOption(formatId: BuiltInFormatId, context: CopyContext): CopyOption {
  return {
    formatId,
    name: BUILT_IN_FORMATS[formatId].name,
    text: formatAgeResult(context.result, formatId),
    disabledReason: null,
  };
}

export function getDisabledReason(pattern: string, { result }: CopyContext): string | null {
  const needsHiddenDays = result.chronologicalAge.days === null && pattern.includes(DAYS_TOKEN);
  return needsHiddenDays ? `Uses ${DAYS_TOKEN}, but the current rule hides days` : null;
}

export function getTemplateOption(template: Template, context: CopyContext): CopyOption {
  return {
    formatId: template.id,
    name: template.name,
    text: renderPattern(template.pattern, context),
    disabledReason: getDisabledReason(template.pattern, context),
  };
}

export function getCopyOption(
  formatId: string,
  templates: Template[],
  context: CopyContext,
): CopyOption {
  const template = templates.find(({ id }) => id === formatId);
  if (template) return getTemplateOption(template, context);
  return getBuiltInOption(isBuiltInFormatId(formatId) ? formatId : DEFAULT_FORMAT_ID, context);
}

/** The example input that previews a format where there is no result to copy. */
export function createPreviewContext(dateOrder: DateOrder, rules: Rules): CopyContext {
  const birthDate = { year: 2018, month: 3, day: 20 };
  const testDate = { year: 2025, month: 8, day: 2 };
  const result = calculateValidAgeResult({
    birthDate,
    testDate,
    gestationalAge: null,
    rules,
  });
  return { result, testDate, dateOrder, caseCode: 'AB' };
}
