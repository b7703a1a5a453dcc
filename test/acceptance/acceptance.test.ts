import { screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '../../services/domain/retention';
import { createCase, createTemplate, createUserData } from '../support/builders';
import { launchApp, readStoredData, renderApp } from '../support/renderApp';
import { takeUsedNetworkApis } from '../support/setupPlatform';
import {
  changeSetting,
  enterExampleDates,
  fillField,
  getButton,
  longPressButton,
  pickImportText,
  pressButtons,
  saveCase,
  togglePreterm,
  typeDigits,
} from '../support/userActions';

it('1. shows the borrow-30 result with its rule line', async () => {
  await renderApp();
  await typeDigits('20/03/2018 02/08/2025');
  expect(screen.getByText('7;4;12')).toBeVisible();
  expect(screen.getByText('Borrow-30 · days shown')).toBeVisible();
});

it('2. clamps to the month end under the calendar rule', async () => {
  await renderApp();
  await changeSetting('Calendar');
  await typeDigits('31/01/2024 01/03/2024');
  expect(screen.getByText('0;1;1')).toBeVisible();
});

it('3. rounds 7;4;15 up to 7;5 under up15', async () => {
  await renderApp();
  await changeSetting('Up at 15');
  await typeDigits('20/03/2018 05/08/2025');
  expect(screen.getByText('7;5')).toBeVisible();
});

it('4. rounds 7;4;15 down to 7;4 under up16', async () => {
  await renderApp();
  await changeSetting('Up at 16');
  await typeDigits('20/03/2018 05/08/2025');
  expect(screen.getByText('7;4')).toBeVisible();
});

it('5. copies a picked format and lists it once in the copy history', async () => {
  const { clipboard } = await renderApp();
  await enterExampleDates();
  await longPressButton('7 years 4 months 12 days');
  await pressButtons('7 years, 4 months, Worded', 'Tape');
  expect(clipboard.text).toBe('7 years, 4 months');
  expect(screen.getAllByText('7 years, 4 months')).toHaveLength(1);
});

it('6. disables "+ Test date" at six test dates', async () => {
  await renderApp();
  await pressButtons(...Array(5).fill('+ Test date'));
  expect(screen.getAllByRole('button', { name: /^Test date \d/ })).toHaveLength(6);
  expect(getButton('+ Test date')).toBeDisabled();
});

it('7. shows the postmenstrual age before the due date', async () => {
  await renderApp();
  await togglePreterm();
  await typeDigits('01/01/2025 30w0d 15/02/2025');
  expect(screen.getByText('PMA 36w3d')).toBeVisible();
});

it('8. shows only the chronological age after the cutoff', async () => {
  await renderApp();
  await togglePreterm();
  await typeDigits('01/01/2023 30w0d 01/02/2025');
  expect(screen.getByText('2;1;0')).toBeVisible();
  expect(screen.getByText('Correction stopped at 24 months')).toBeVisible();
  expect(screen.queryByText(/Corrected/)).toBeNull();
});

it('9. purges a case at launch after its retention period', async () => {
  const adapters = await renderApp();
  await changeSetting('30 days');
  await enterExampleDates();
  await saveCase('AB');
  expect((await readStoredData(adapters)).cases).toHaveLength(1);

  screen.unmount();
  adapters.clock.time += 31 * MILLISECONDS_PER_DAY;
  await launchApp(adapters);
  await pressButtons('Cases');
  expect(screen.getByText('No saved cases.')).toBeVisible();
  expect((await readStoredData(adapters)).cases).toEqual([]);
});

it('10. rejects a full name as a case code', async () => {
  await renderApp();
  await enterExampleDates();
  await pressButtons('Save case');
  await fillField('Code or initials', 'Anna B');
  expect(screen.getByText('Use a code or initials only.')).toBeVisible();
  expect(getButton('Save case')).toBeDisabled();
});

it('11. restores cases, templates and settings from a JSON export', async () => {
  const userData = createUserData({
    settings: { dayRule: 'calendar', theme: 'dark', defaultFormatId: 'template-1' },
    cases: [createCase({ code: 'AB' }), createCase({ code: 'MK-07', gaWeeks: 30, gaDays: 2 })],
    templates: [createTemplate()],
  });
  const adapters = await renderApp(userData);
  await pressButtons('Settings', /^Data/, /^Export JSON/);
  const [exportedFile] = adapters.files.cachedFiles;

  await pressButtons(/^Delete all data/, 'Delete all');
  expect(await readStoredData(adapters)).toEqual(createUserData());

  await pickImportText(adapters, exportedFile.text);
  await pressButtons('Import 2 cases');
  expect(await readStoredData(adapters)).toEqual(userData);
});

it('12. runs every check under a guard that records network use', () => {
  expect(() => fetch()).toThrow('must not be used');
  expect(() => new XMLHttpRequest()).toThrow('must not be used');
  expect(() => new WebSocket()).toThrow('must not be used');
  expect(takeUsedNetworkApis()).toEqual(['fetch', 'XMLHttpRequest', 'WebSocket']);
});
