import { screen } from 'expo-router/testing-library';

import { createCase, createTemplate } from '../support/builders';
import { advanceTime, launchApp, renderApp } from '../support/renderApp';
import {
  enterExampleDates,
  expectNoText,
  expectText,
  getButton,
  longPressButton,
  navigateBack,
  openCase,
  pressButtons,
} from '../support/userActions';

async function renderResult(options) {
  const adapters = await renderApp(options);
  await enterExampleDates();
  return adapters;
}

it('copies the default format in one tap and shows the text', async () => {
  const { clipboard } = await renderResult();
  await pressButtons('Copy');
  expect(clipboard.text).toBe('7;4;12');
  expectText('Copied 7;4;12');
});

it('copies the default format chosen in Settings', async () => {
  const { clipboard } = await renderResult();
  await pressButtons('Settings', /^Default format/, /^88 months/);
  await navigateBack();
  await pressButtons('Copy');
  expect(clipboard.text).toBe('88 months');
});

it('copies a template from a long press on the copy button', async () => {
  const { clipboard } = await renderApp({
    cases: [createCase()],
    templates: [createTemplate({ pattern: '{code} is {y}' })],
  });
  await openCase('AB');
  await longPressButton('Copy');
  await pressButtons(/^AB is 7/);
  expect(clipboard.text).toBe('AB is 7');
});

it('opens the picker when the default template needs hidden days', async () => {
  const { clipboard } = await renderResult({
    templates: [createTemplate({ pattern: '{m} months {d} days' })],
    settings: { leftover: 'up15', defaultFormatId: 'template-1' },
  });
  await pressButtons('Copy');
  expect(getButton(/rule hides days/)).toBeDisabled();
  expect(clipboard.text).toBeNull();
});

describe('a failed copy', () => {
  let clipboard;
  beforeEach(async () => {
    ({ clipboard } = await renderResult());
    clipboard.failsWrites = true;
    await pressButtons('Copy');
  });

  it('adds no history entry', async () => {
    await pressButtons('Tape');
    expectText('Nothing copied yet.');
  });

  it('stays reported through other toasts', async () => {
    await pressButtons('New child');
    await advanceTime(60_000);
    expectText('Copy failed');
  });

  it('can be dismissed', async () => {
    await pressButtons('Dismiss');
    expectNoText('Copy failed');
  });

  it('is cleared by the next copy', async () => {
    clipboard.failsWrites = false;
    await pressButtons('Copy');
    expectNoText('Copy failed');
  });
});

describe('the copy history', () => {
  it('lists the newest entry first, with its case code', async () => {
    await renderResult({ cases: [createCase({ testDates: ['2025-03-20'] })] });
    await pressButtons('Copy');
    await openCase('AB');
    await pressButtons('Copy', 'Tape');
    expect(screen.getAllByRole('button', { name: /^7;/ })[0]).toHaveAccessibleName(
      /^7;0;0, .*, AB$/,
    );
  });

  it('copies an entry again without a duplicate', async () => {
    const { clipboard } = await renderResult();
    await pressButtons('Copy', 'Tape');
    clipboard.text = null;
    await pressButtons(/^7;4;12/);
    expect(clipboard.text).toBe('7;4;12');
    expect(screen.getAllByRole('button', { name: /^7;4;12/ })).toHaveLength(1);
  });

  it('is emptied by Clear', async () => {
    await renderResult();
    await pressButtons('Copy', 'Tape', 'Clear');
    expectText('Nothing copied yet.');
  });

  it('is empty after a relaunch', async () => {
    const adapters = await renderResult();
    await pressButtons('Copy');
    screen.unmount();
    await launchApp(adapters, '/copy-history');
    expectText('Nothing copied yet.');
  });
});
