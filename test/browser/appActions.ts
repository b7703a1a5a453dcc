import { PHONE } from './devices';
import { createSampleData } from '../../dev/sampleData';
import { createStoredText, STORAGE_KEY } from '../fakes/fakeStorage';

export const NOW = Date.parse('2025-08-02T09:41:00+01:00');
export const SAMPLE_DATA = createSampleData(NOW);

const sessionsByPage = new WeakMap();

/** Uses one session per page, because an emulation override belongs to its session. */
export async function sendDevToolsCommand(page, method, parameters) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  return sessionsByPage.get(page).send(method, parameters);
}

export function dispatchTouch(page, type, touchPoints) {
  return sendDevToolsCommand(page, 'Input.dispatchTouchEvent', { type, touchPoints });
}

export async function emulateDevice(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await sendDevToolsCommand(page, 'Emulation.setSafeAreaInsetsOverride', { insets });
}

/** A null `now` keeps the real clock and timers. */
export async function openApp(
  page,
  { device = PHONE, fontScale = 1, path = '/', now = NOW, userData, storedText } = {},
) {
  await emulateDevice(page, device);
  if (now !== null) await page.clock.setSystemTime(now);
  const initialText = userData ? await createStoredText(userData) : storedText;
  if (initialText) {
    await page.addInitScript(
      ([key, text]) => (localStorage[key] ??= text),
      [STORAGE_KEY, initialText],
    );
  }
  await page.goto(fontScale === 1 ? path : `${path}?fontScale=${fontScale}`);
  await page.getByRole('heading').first().waitFor();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Taps each named button in turn. In a dialog or sheet, the topmost match is the last one. */
export async function tapButtons(page, ...names) {
  for (const name of names) await getButton(page, name).last().tap();
}

export function tapDigits(page, digits) {
  return tapButtons(page, ...digits);
}

export async function selectOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function navigateBack(page) {
  await page.getByRole('link', { name: /back$/ }).tap();
}

export async function openCase(page, code) {
  await tapButtons(page, 'Cases', new RegExp(`^${code},`));
}

export async function openFormatPicker(page) {
  await getButton(page, 'Copy').first().hover();
  await page.mouse.down();
  await page.getByRole('heading', { name: 'Copy as' }).waitFor();
  await page.mouse.up();
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseImportFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, /^Import JSON/);
  await (await fileChooser).setFiles(file);
}

export function createUploadFile(text) {
  return {
    name: 'agemark-2025-08-02.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
}

export async function downloadExport(page, buttonName) {
  const download = page.waitForEvent('download');
  await tapButtons(page, buttonName);
  return download;
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function swipeLeft(page, locator) {
  const { y } = await getCenter(locator);
  await dispatchTouch(page, 'touchStart', [{ x: 260, y }]);
  for (let x = 240; x >= 60; x -= 20) await dispatchTouch(page, 'touchMove', [{ x, y }]);
  await dispatchTouch(page, 'touchEnd', []);
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
