import { readFileSync } from 'node:fs';

import { parseExportFile, serializeExportFile } from '../../services/domain/exportFile';
import { readUserData } from '../../services/store/persistence/userDataStorage';
import { createFakeStorage, createStoredText } from '../fakes/fakeStorage';
import {
  createCase,
  createItems,
  createRulePreset,
  createTemplate,
  createUserData,
  NOW,
} from '../support/builders';

const readFixture = (fileName) => readFileSync(`test/fixtures/${fileName}`);
const openStorageFixture = async (name) =>
  (await readUserData(createFakeStorage(String(readFixture(`storage-${name}.json`))))).data;
const openExportFixture = async (name) => parseExportFile(readFixture(`export-${name}.json`)).data;

// Released versions wrote these fixtures. Never edit one; add a fixture for each new version.
describe.each([
  ['storage', openStorageFixture],
  ['export', openExportFixture],
])('version 1 %s', (_formatName, openFixture) => {
  it.each(['v1', 'v1-required-fields'])('parses every item of the %s fixture', async (name) => {
    const { version, exportedAt, ...expectedData } = JSON.parse(readFixture(`export-${name}.json`));
    expect(await openFixture(name)).toMatchObject(expectedData);
  });

  it('fills absent optional fields with their defaults', async () => {
    const { settings, rulePresets, cases } = await openFixture('v1-required-fields');
    expect([
      settings.dateOrder,
      settings.correctionMethod,
      cases[0].correctionMethod,
      rulePresets,
    ]).toEqual(['locale', 'subtractDays', 'subtractDays', []]);
  });
});

describe('the largest allowed data', () => {
  const caseFields = {
    code: '李'.repeat(12),
    gaWeeks: 30,
    gaDays: 6,
    correctionMethod: 'fourWeekMonths',
    testDates: Array(6).fill('2025-08-02'),
  };
  const largestData = createUserData({
    cases: createItems(2500, ({ id }) => createCase({ id, ...caseFields })),
    templates: createItems(100, ({ id }) =>
      createTemplate({ id, name: '李'.repeat(30), pattern: '"'.repeat(80) }),
    ),
    rulePresets: createItems(12, createRulePreset),
  });

  it("fits Android's 2 MB per key", async () => {
    expect(Buffer.byteLength(await createStoredText(largestData))).toBeLessThan(2_000_000);
  });

  it('exports a file that imports within the 5 MB limit', () => {
    expect(
      parseExportFile(Buffer.from(serializeExportFile(largestData, NOW))).data.cases,
    ).toHaveLength(2500);
  });
});
