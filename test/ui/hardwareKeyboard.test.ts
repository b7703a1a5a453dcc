import { act } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';
import {
  addTestDate,
  enterExampleDates,
  expectText,
  getButton,
  navigateBack,
  pressButtons,
} from '../support/userActions';

const COPY_SHORTCUT = { code: 'KeyC', hasShortcutModifier: true };
const SHIFT_TAB = { code: 'Tab', hasShift: true };

let adapters;
beforeEach(async () => {
  adapters = await renderApp();
});

async function emitKeys(...events) {
  for (const event of events) await act(async () => adapters.hardwareKeyboard.emitKey(event));
}

const typeCharacters = (text) => emitKeys(...[...text].map((character) => ({ character })));

it('completes a calculation and a copy by hardware keys alone', async () => {
  await typeCharacters('20032018t');
  await emitKeys(COPY_SHORTCUT);
  expect(adapters.clipboard.text).toBe('7;4;12');
});

it.each([
  ['3/4/2018', '3 April 2018'],
  ['3.4.2018', '3 April 2018'],
  ['03-04-2018', '3 April 2018'],
  ['٢٠٠٣٢٠١٨', '20 March 2018'],
  ['۲۰۰۳۲۰۱۸', '20 March 2018'],
])('reads %s as %s', async (text, expected) => {
  await typeCharacters(text);
  expectText(expected);
});

it('copies the row that Shift+Tab has focused', async () => {
  await enterExampleDates();
  await addTestDate('20/03/2025');
  await addTestDate('20/04/2025');
  await emitKeys(SHIFT_TAB, COPY_SHORTCUT);
  expect(adapters.clipboard.text).toBe('7;0;0');
});

it('copies none of several rows while the birth date has focus', async () => {
  await enterExampleDates();
  await addTestDate('20/03/2025');
  await emitKeys({ code: 'Enter' }, COPY_SHORTCUT);
  expect(adapters.clipboard.text).toBeNull();
});

it('says so when the copy shortcut has no result to copy', async () => {
  await emitKeys(COPY_SHORTCUT);
  expectText(/^Nothing copied/);
});

it('takes no keys while another screen has focus', async () => {
  await pressButtons('Cases');
  await typeCharacters('20');
  await navigateBack();
  expect(getButton(/^Birth date/)).toHaveAccessibleName('Birth date, empty, day month year');
});
