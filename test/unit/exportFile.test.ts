import * as fc from 'fast-check';

import { parseExportFile, serializeExportFile } from '../../services/domain/exportFile';
import { planImport } from '../../services/domain/importPlan';
import { assertProperty, userDataArbitrary } from '../support/arbitraries';
import {
  createCase,
  createItems,
  createRulePreset,
  createTemplate,
  createUserData,
  NOW,
} from '../support/builders';

const userData = createUserData({
  cases: ['AB', 'ÅS', 'MK-07'].map((code) => createCase({ code })),
  templates: [createTemplate()],
  rulePresets: [createRulePreset()],
});
const canonicalText = serializeExportFile(userData, NOW);
const canonicalBytes = Buffer.from(canonicalText.trimEnd());
const canonicalFile = JSON.parse(canonicalText);

const parseText = (text) => parseExportFile(Buffer.from(text));

function parseEditedFile(editFile) {
  const file = JSON.parse(canonicalText);
  editFile(file);
  return parseText(JSON.stringify(file));
}

it('restores any valid state from its export', () => {
  assertProperty(userDataArbitrary, 500, (original) => {
    const fileData = parseText(serializeExportFile(original, NOW)).data;
    expect(
      planImport({ deviceData: createUserData(), fileData, mode: 'replace', now: NOW }).data,
    ).toEqual(original);
  });
});

it('rejects a truncated file without throwing', () => {
  assertProperty(fc.nat(canonicalBytes.length - 1), 2000, (byteCount) => {
    expect(parseExportFile(canonicalBytes.subarray(0, byteCount))).toEqual({
      success: false,
      error: expect.any(String),
    });
  });
});

describe('a mutated file', () => {
  function expectAllItemsOrError(result) {
    if (result.success) {
      const { cases, templates } = result.data;
      expect([cases.length, templates.length]).toEqual([3, 1]);
    } else {
      expect(result).toEqual({ success: false, error: expect.not.stringContaining('undefined') });
    }
  }

  it('yields every item or an error after a byte changes', () => {
    assertProperty(
      fc.tuple(fc.nat(canonicalBytes.length - 1), fc.nat(255)),
      5000,
      ([byteIndex, byte]) => {
        expectAllItemsOrError(parseExportFile(canonicalBytes.with(byteIndex, byte)));
      },
    );
  });

  it('yields every item or an error after a case field changes', () => {
    assertProperty(
      fc.tuple(fc.constantFrom(...Object.keys(createCase())), fc.jsonValue()),
      2000,
      ([fieldName, value]) => {
        expectAllItemsOrError(parseEditedFile((file) => (file.cases[1][fieldName] = value)));
      },
    );
  });
});

it.each([
  ['a byte order mark', `\uFEFF${canonicalText}`],
  ['CRLF', canonicalText.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(canonicalFile, null, '\t')],
  ['no indentation', JSON.stringify(canonicalFile)],
  [
    'another key order',
    JSON.stringify(Object.fromEntries(Object.entries(canonicalFile).reverse())),
  ],
  ['unknown fields', canonicalText.replaceAll('"id"', '"colour": "red", "id"')],
])('parses a file with %s to the same data', (_description, text) => {
  expect(parseText(text)).toEqual({ success: true, data: canonicalFile });
});

it('converts a timestamp with an offset to UTC', () => {
  const result = parseEditedFile((file) => (file.cases[0].updatedAt = '2025-08-02T14:00:00+02:00'));
  expect(result.data.cases[0].updatedAt).toBe('2025-08-02T12:00:00.000Z');
});

it('replaces an unknown defaultFormatId with the first format', () => {
  expect(
    parseEditedFile((file) => (file.settings.defaultFormatId = 'unknown')).data.settings
      .defaultFormatId,
  ).toBe('shortWithDays');
});

it.each([
  ["Case 3's birth date", (file) => (file.cases[2].birthDate = '2025-02-30')],
  ["Case 1's test date 2", (file) => file.cases[0].testDates.push('03/04/2025')],
  ["Case 2's code", (file) => (file.cases[1].code = 'Anna B')],
  ["Case 1's gestational age (weeks)", (file) => (file.cases[0].gaDays = 3)],
  ["Template 1's name", (file) => delete file.templates[0].name],
  ['The retention period', (file) => (file.settings.retentionDays = 7)],
  ['The list of cases', (file) => delete file.cases],
  ['newer version', (file) => (file.version = 2)],
  ['no Agemark version', (file) => delete file.version],
  ['at most 100 templates', (file) => (file.templates = createItems(101, createTemplate))],
])('names "%s" as the cause of a rejection', (expected, editFile) => {
  expect(parseEditedFile(editFile).error).toContain(expected);
});

it.each([
  ['CSV file', Buffer.from('\uFEFFcase,birthDate\r\n')],
  ['empty', Buffer.from(' \n')],
  ['not UTF-8', Buffer.from(canonicalText, 'latin1')],
  ['5 MB', Buffer.alloc(5 * 1024 * 1024 + 1)],
])('says "%s" for bytes that are not a JSON export', (expected, bytes) => {
  expect(parseExportFile(bytes).error).toContain(expected);
});
