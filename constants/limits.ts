export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;

export const MIN_GESTATION_WEEKS = 22;
export const MAX_GESTATION_WEEKS = 42;
export const MAX_GESTATION_DAYS = 6;

export const MAX_TEST_DATE_COUNT = 6;
export const MAX_CASE_COUNT = 2500;
export const MAX_TEMPLATE_COUNT = 100;
export const MAX_RULE_PRESET_COUNT = 12;

export const MAX_ID_LENGTH = 64;
export const MAX_CASE_CODE_LENGTH = 12;
export const MAX_TEMPLATE_NAME_LENGTH = 30;
export const MAX_TEMPLATE_PATTERN_LENGTH = 80;
export const MAX_RULE_PRESET_NAME_LENGTH = 20;

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
