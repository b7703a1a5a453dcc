import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import {
  chooseImportFile,
  dispatchTouch,
  downloadExport,
  emulateDevice,
  getButton,
  getCenter,
  navigateBack,
  openApp,
  openCase,
  openFormatPicker,
  readClipboard,
  SAMPLE_DATA,
  selectOption,
  swipeLeft,
  tapButtons,
  tapDigits,
} from './appActions';
import { LANDSCAPE_PHONE } from './devices';

test('shows the result after eight digits and Today, and copies it on the tenth tap', async ({
  page,
}) => {
  await openApp(page);
  await tapButtons(page, ...'20032018', 'Today');
  await expect(page.getByText('7;4;12')).toBeVisible();
  await tapButtons(page, 'Copy');
  await expect.poll(() => readClipboard(page)).toBe('7;4;12');
});

test('registers two overlapping presses in touch order', async ({ page }) => {
  await openApp(page);
  const firstTouch = { id: 1, ...(await getCenter(getButton(page, '2'))) };
  const secondTouch = { id: 2, ...(await getCenter(getButton(page, '7'))) };
  await dispatchTouch(page, 'touchStart', [firstTouch]);
  await dispatchTouch(page, 'touchStart', [firstTouch, secondTouch]);
  await dispatchTouch(page, 'touchEnd', []);
  await tapDigits(page, '02');
  await expect(getButton(page, 'Birth date, day 27, month 02, year empty')).toBeVisible();
});

test('has no layout shift when a result appears', async ({ page }) => {
  await openApp(page);
  const boxBefore = await getButton(page, /^Rules:/).boundingBox();
  await page.keyboard.type('2003201802082025');
  await expect(page.getByText('7;4;12')).toBeVisible();
  expect((await getButton(page, /^Rules:/).boundingBox()).y).toBe(boxBefore.y);
});

test('keeps partial input through a rotation', async ({ page }) => {
  await openApp(page);
  await tapDigits(page, '20032018020');
  await emulateDevice(page, LANDSCAPE_PHONE);
  await tapDigits(page, '82025');
  await expect(page.getByText('7;4;12')).toBeVisible();
});

test('removes a row on a swipe', async ({ page }) => {
  await openApp(page, { userData: SAMPLE_DATA });
  await openCase(page, 'MK-07');
  await swipeLeft(page, page.getByText('PMA 36w3d'));
  await expect(page.getByText('Test date removed')).toBeVisible();
  await expect(page.getByText('PMA 36w3d')).toBeHidden();
});

test('restores everything from a downloaded JSON file', async ({ page }) => {
  const userData = { ...SAMPLE_DATA, settings: { ...SAMPLE_DATA.settings, leftover: 'up16' } };
  await openApp(page, { userData, path: '/data' });
  const download = await downloadExport(page, /^Export JSON/);
  await tapButtons(page, /^Delete all data/, 'Delete all');
  await expect(page.getByText('No saved cases to export')).toBeVisible();

  await chooseImportFile(page, await download.path());
  await tapButtons(page, 'Import 4 cases');
  await expect(page.getByText(/^Imported/)).toBeVisible();
  await page.reload();

  const secondDownload = await downloadExport(page, /^Export JSON/);
  expect(JSON.parse(readFileSync(await secondDownload.path(), 'utf8'))).toMatchObject(userData);
});

test('completes the main flows offline with no request', async ({ page, context }) => {
  // Starting on Settings also loads the back arrow, which only the browser header draws from a file.
  await openApp(page, { path: '/settings' });
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await selectOption(page, 'Calendar');
  await navigateBack(page);
  await tapButtons(page, ...'20032018', 'Today');
  await openFormatPicker(page);
  await tapButtons(page, /^7 years, 4 months, 13 days/, 'Show working', 'Close', 'Save case');
  await page.getByRole('textbox').fill('AB');
  await page.keyboard.press('Enter');
  await openCase(page, 'AB');
  await tapButtons(page, 'Settings', /^Data/);
  await chooseImportFile(page, await (await downloadExport(page, /^Export JSON/)).path());

  await expect(page.getByText('Cases unchanged')).toBeVisible();
  expect(await readClipboard(page)).toBe('7 years, 4 months, 13 days');
  expect(requestUrls).toEqual([]);
});
