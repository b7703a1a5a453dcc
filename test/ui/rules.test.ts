import { screen } from 'expo-router/testing-library';

import { createItems, createRulePreset } from '../support/builders';
import { launchApp, readStoredData, renderApp } from '../support/renderApp';
import {
  addTestDate,
  changeSetting,
  enterExampleDates,
  expectText,
  fillField,
  pressButtons,
  selectOption,
  togglePreterm,
  typeDigits,
} from '../support/userActions';

const rulePresets = [
  createRulePreset(),
  createRulePreset({ id: 'preset-2', name: 'Language', dayRule: 'borrow30' }),
];
const readPresets = async (adapters) => (await readStoredData(adapters)).rulePresets;

it('keeps a changed rule after a relaunch', async () => {
  const adapters = await renderApp();
  await changeSetting('Calendar');
  screen.unmount();
  await launchApp(adapters);
  expectText('Calendar · days shown');
});

it("updates the tapped row's result inside the rules sheet", async () => {
  await renderApp();
  await enterExampleDates();
  await addTestDate('10/04/2025');
  await pressButtons(/^Rules:/);
  await selectOption('Up at 15');
  expect(screen.getByLabelText('Result: 7 years 1 month')).toBeVisible();
});

it('applies a correction method and names it in the rule line', async () => {
  await renderApp();
  await togglePreterm();
  await typeDigits('10/01/2025 28w0d 08/10/2025');
  await changeSetting('4-week months');
  expectText('Corrected 0;5;28');
  expectText('Borrow-30 · days shown · 4-week months');
});

it('gives a screen reader the calculation steps as sentences', async () => {
  await renderApp();
  await enterExampleDates();
  await pressButtons('Show working');
  expect(
    screen.getByLabelText(/One month was borrowed as 30 days\..*Age: 7 years 4 months 12 days\.$/),
  ).toBeVisible();
});

describe('presets', () => {
  const renderSettings = (presets = rulePresets) =>
    renderApp({ rulePresets: presets, initialUrl: '/settings' });

  it('applies a preset in two taps from the Calculator', async () => {
    await renderApp({ rulePresets });
    await enterExampleDates();
    await pressButtons(/^Rules:/);
    await selectOption('Motor');
    expectText('Calendar · days shown');
  });

  it('selects the preset that matches the active rules', async () => {
    await renderSettings();
    await selectOption('Calendar');
    expect(screen.getByRole('radio', { name: 'Motor' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Language' })).not.toBeChecked();
  });

  it('saves the current rules under a name', async () => {
    const adapters = await renderSettings([]);
    await selectOption('Calendar');
    await pressButtons('Save as preset');
    await fillField('Preset name', 'Motor');
    await pressButtons('Save preset');
    expect(await readPresets(adapters)).toEqual([createRulePreset({ id: 'generated-1' })]);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(21), 'Use 20 characters or fewer.'],
    ['motor', 'Another preset has this name.'],
  ])('rejects the name "%s"', async (name, expected) => {
    await renderSettings();
    await pressButtons('Save as preset');
    await fillField('Preset name', name);
    await pressButtons('Save preset');
    expectText(expected);
  });

  it('renames a preset without changing its rules', async () => {
    const adapters = await renderSettings();
    await pressButtons('Edit presets', 'Rename Motor');
    await fillField('Preset name', 'Fine motor');
    await pressButtons('Save preset');
    expect((await readPresets(adapters))[0]).toEqual(createRulePreset({ name: 'Fine motor' }));
  });

  it('deletes a preset after confirmation', async () => {
    const adapters = await renderSettings();
    await pressButtons('Edit presets', 'Delete Motor', 'Delete');
    expect(await readPresets(adapters)).toEqual([rulePresets[1]]);
  });

  it('refuses a new preset at the limit', async () => {
    await renderSettings(createItems(12, createRulePreset));
    await pressButtons('Save as preset');
    expectText(/at most 12 presets/);
  });
});
