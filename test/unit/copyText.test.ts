import { calculateAgeResult } from '../../services/domain/ageResult';
import { BUILT_IN_FORMAT_IDS, formatAgeResult } from '../../services/domain/copyFormat';
import { findUnknownTokens, renderPattern } from '../../services/domain/templatePattern';
import { createAgeInput } from '../support/builders';

function getAllFormats(...inputArguments) {
  const result = calculateAgeResult(createAgeInput(...inputArguments));
  return BUILT_IN_FORMAT_IDS.map((formatId) => formatAgeResult(result, formatId));
}

function createContext(testDate, options, fields) {
  const input = createAgeInput('2025-01-01', testDate, options);
  return {
    result: calculateAgeResult(input),
    testDate: input.testDate,
    dateOrder: 'dmy',
    caseCode: null,
    ...fields,
  };
}

describe('built-in formats', () => {
  it('truncates formats without days while days are shown', () => {
    expect(getAllFormats('2018-03-20', '2025-08-10')).toEqual([
      '7;4;20',
      '7;4',
      '7-4',
      '7 years, 4 months',
      '7 years, 4 months, 20 days',
      '88 months',
    ]);
  });

  it('omits days from every format after rounding', () => {
    expect(getAllFormats('2018-03-20', '2025-08-10', { leftover: 'up15' })).toEqual([
      '7;5',
      '7;5',
      '7-5',
      '7 years, 5 months',
      '7 years, 5 months',
      '89 months',
    ]);
  });

  it('uses singular units', () => {
    expect(getAllFormats('2024-01-01', '2025-02-02')).toContain('1 year, 1 month, 1 day');
  });

  it('gives a corrected age in the chosen format', () => {
    expect(getAllFormats('2025-01-01', '2025-07-01', { weeks: 30 })).toContain(
      '6 months (corrected 3 months)',
    );
  });
});

describe('templates', () => {
  it.each([
    ['{y}/{m}/{d}/{totalMonths}', '2026-03-21', {}, '1/2/20/14'],
    ['{y}/{m}/{totalMonths}', '2026-03-21', { leftover: 'up15' }, '1/3/15'],
    ['{rule}', '2025-08-02', {}, 'Borrow-30 · days shown'],
    ['{test}', '2025-08-02', {}, '2 Aug 2025'],
    ['[{code}]', '2025-08-02', {}, '[]'],
    ['{corrected}', '2025-08-02', {}, 'n/a'],
    ['{corrected}', '2025-02-15', { weeks: 30 }, 'PMA 36w3d'],
    ['{m} {corrected}', '2025-07-01', { weeks: 30 }, '6 0;3;21'],
    ['{date} {Y} {constructor} {{y}} $&', '2026-03-21', {}, '{date} {Y} {constructor} {1} $&'],
  ])('renders %s on %s with %j', (pattern, testDate, options, expected) => {
    expect(renderPattern(pattern, createContext(testDate, options))).toBe(expected);
  });

  it('renders {test} in the active date order', () => {
    expect(renderPattern('{test}', createContext('2025-08-02', {}, { dateOrder: 'mdy' }))).toBe(
      'Aug 2, 2025',
    );
  });

  it('lists each unknown token once', () => {
    expect(findUnknownTokens('{y} {date} {date} {age}')).toEqual(['{date}', '{age}']);
  });
});
