import { randomUUID } from 'node:crypto';

import { planImport } from '../../services/domain/importPlan';
import {
  createCase,
  createRulePreset,
  createTemplate,
  createTimestamp,
  createUserData,
  NOW,
} from '../support/builders';

function createPlan(mode, device, file) {
  return planImport({
    deviceData: createUserData(device),
    fileData: createUserData(file),
    mode,
    now: NOW,
    createId: randomUUID,
  });
}

const olderCase = createCase({ daysSinceSave: 5, testDates: ['2025-01-01'] });
const newerCase = createCase({ daysSinceSave: 1, testDates: ['2025-02-02'] });

describe.each(['merge', 'replace'])('%s', (mode) => {
  it("takes the file's case when it is newer", () => {
    expect(createPlan(mode, { cases: [olderCase] }, { cases: [newerCase] })).toMatchObject({
      data: { cases: [newerCase] },
      caseCounts: { updated: 1 },
    });
  });

  it("keeps the device's case when it is newer", () => {
    expect(createPlan(mode, { cases: [newerCase] }, { cases: [olderCase] })).toMatchObject({
      data: { cases: [newerCase] },
      caseCounts: { unchanged: 1 },
    });
  });

  it("keeps the device's case when updatedAt is equal", () => {
    expect(
      createPlan(mode, { cases: [newerCase] }, { cases: [{ ...newerCase, code: 'XY' }] }).data
        .cases,
    ).toEqual([newerCase]);
  });

  it('keeps the newer of two copies within the file', () => {
    expect(createPlan(mode, {}, { cases: [newerCase, olderCase] }).data.cases).toEqual([newerCase]);
  });

  it('drops a case whose expiresAt has passed in the file', () => {
    const cases = [createCase({ daysSinceSave: 31, retentionDays: 30 })];
    expect(createPlan(mode, {}, { cases })).toMatchObject({
      data: { cases: [] },
      caseCounts: { expired: 1 },
    });
  });

  it('clamps a future updatedAt to now', () => {
    expect(
      createPlan(mode, {}, { cases: [createCase({ daysSinceSave: -400 })] }).data.cases,
    ).toMatchObject([{ updatedAt: createTimestamp(0), expiresAt: createTimestamp(90) }]);
  });
});

it("drops a case that has expired under the device's retention on merge", () => {
  const plan = createPlan(
    'merge',
    { settings: { retentionDays: 30 } },
    { cases: [createCase({ daysSinceSave: 40 })] },
  );
  expect(plan).toMatchObject({ data: { cases: [] }, caseCounts: { expired: 1 } });
});

it.each([
  ['merge', 'light'],
  ['replace', 'dark'],
])(
  'after %s of a dark-themed file into a light-themed device, has the %s theme',
  (mode, expectedTheme) => {
    expect(
      createPlan(mode, { settings: { theme: 'light' } }, { settings: { theme: 'dark' } }).data
        .settings.theme,
    ).toBe(expectedTheme);
  },
);

it('counts everything that replace deletes', () => {
  const device = {
    cases: [olderCase],
    templates: [createTemplate()],
    rulePresets: [createRulePreset()],
  };
  expect(createPlan('replace', device, {})).toMatchObject({
    caseCounts: { deleted: 1 },
    templateCounts: { deleted: 1 },
    rulePresetCounts: { deleted: 1 },
  });
});

describe.each([
  ['templates', createTemplate],
  ['rulePresets', createRulePreset],
])('merging %s with the same id and other content', (collectionName, createItem) => {
  const device = { [collectionName]: [createItem({ name: 'Device' })] };
  const file = { [collectionName]: [createItem({ name: 'File' })], cases: [newerCase] };

  it('keeps both under distinct ids', () => {
    const [deviceItem, fileItem] = createPlan('merge', device, file).data[collectionName];
    expect([deviceItem.name, fileItem.name]).toEqual(['Device', 'File']);
    expect(fileItem.id).not.toBe(deviceItem.id);
  });

  it('adds nothing on a second import', () => {
    const { data } = createPlan('merge', device, file);
    expect(createPlan('merge', data, file).data).toEqual(data);
  });
});
