import { expect, test } from '@playwright/test';

import { emulateDevice, getButton } from './appActions';
import { DEVICES } from './devices';
import { findLayoutProblems } from './layoutProblems';
import { openScreenState } from './screenStates';

const FOCUSED_RESULTS = {
  'calculator-copied': '7;4;12',
  'calculator-longest-age': '100;11;30',
  'calculator-pma': 'PMA 36w3d',
  'calculator-six-rows': '2;3;12',
};

const OTHER_STATE_NAMES = [
  'calculator-rows',
  'format-picker',
  'rules-edit-presets',
  'steps-corrected',
  'save-case-same-code',
  'cases',
  'copy-history',
  'settings',
  'template-longest',
  'import-replace',
  'data-delete-all',
];

async function checkEachDevice(page, assertLayout) {
  for (const device of DEVICES) {
    await test.step(device.name, async () => {
      await emulateDevice(page, device);
      await expect(() => assertLayout(device)).toPass({ timeout: 10_000 });
    });
  }
}

for (const fontScale of [1, 2]) {
  test.describe(`at ${fontScale * 100}% text`, () => {
    for (const stateName of [...Object.keys(FOCUSED_RESULTS), ...OTHER_STATE_NAMES]) {
      test(`${stateName} has full-size targets and no horizontal overflow`, async ({ page }) => {
        await openScreenState(page, stateName, { fontScale });
        await checkEachDevice(page, async () =>
          expect(await page.evaluate(findLayoutProblems)).toEqual([]),
        );
      });
    }

    for (const [stateName, resultText] of Object.entries(FOCUSED_RESULTS)) {
      test(`${stateName} shows the focused result in the safe area above the pinned keypad`, async ({
        page,
      }) => {
        await openScreenState(page, stateName, { fontScale });
        const result = page.getByText(resultText, { exact: true });
        await checkEachDevice(page, async ({ viewport, insets }) => {
          await expect(result).toBeInViewport({ ratio: 0.97, timeout: 1000 });
          const resultBox = await result.boundingBox();
          const keypadBox = await page.getByRole('group', { name: 'Keypad' }).boundingBox();
          expect(resultBox.x).toBeGreaterThan(insets.left);
          expect(resultBox.x + resultBox.width).toBeLessThan(viewport.width - insets.right);
          expect(resultBox.y).toBeGreaterThan(insets.top);
          expect(resultBox.y + resultBox.height).toBeLessThanOrEqual(keypadBox.y);
          expect(keypadBox.y + keypadBox.height).toBeCloseTo(viewport.height, 0);
        });
      });
    }
  });
}

test('grows the keys with the text', async ({ page }) => {
  await openScreenState(page, 'calculator-empty', { fontScale: 2 });
  expect((await getButton(page, '5').boundingBox()).height).toBeGreaterThan(64);
});

test('calculates and copies at 300% text', async ({ page }) => {
  await openScreenState(page, 'calculator-copied', { fontScale: 3 });
  await expect(page.getByText('Copied 7;4;12')).toBeInViewport();
  await expect(page.getByText('7;4;12', { exact: true })).toBeInViewport();
});
