import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';
import {
  addTestDate,
  enterExampleDates,
  getButton,
  performAccessibilityAction,
  pressButtons,
  togglePreterm,
  typeDigits,
} from '../support/userActions';

const getResultLabels = () =>
  screen
    .queryAllByRole('button', { name: /^7 years/ })
    .map((button) => button.props.accessibilityLabel);
const BOTH_RESULTS = ['7 years 4 months 12 days', '7 years 0 months 0 days'];

beforeEach(async () => {
  await renderApp();
  await enterExampleDates();
  await addTestDate('20/03/2025');
});

it('shows a rule line under each result', () => {
  expect(screen.getAllByText('Borrow-30 · days shown')).toHaveLength(2);
});

it('removes a row', async () => {
  await performAccessibilityAction(/^Test date 1/, 'Remove test date');
  expect(getResultLabels()).toEqual(['7 years 0 months 0 days']);
});

it('restores a removed row at its index on Undo', async () => {
  await performAccessibilityAction(/^Test date 1/, 'Remove test date');
  await pressButtons('Undo');
  expect(getResultLabels()).toEqual(BOTH_RESULTS);
});

it('offers no removal for the last row', async () => {
  await performAccessibilityAction(/^Test date 2/, 'Remove test date');
  expect(getButton(/^Test date/).props.accessibilityActions).toBeUndefined();
});

it('resets the dates, the rows and Preterm on "New child"', async () => {
  await togglePreterm();
  await pressButtons('New child');
  expect(getButton(/^Birth date, empty/)).toBeSelected();
  expect(screen.getAllByRole('button', { name: /^Test date/ })).toHaveLength(1);
  expect(screen.getByRole('switch', { name: 'Preterm' })).not.toBeChecked();
});

it('restores the calculation on Undo, even after a double tap on New child', async () => {
  await pressButtons('New child', 'New child', 'Undo');
  expect(getResultLabels()).toEqual(BOTH_RESULTS);
});

it('withdraws the Undo of a removed row when the birth date changes', async () => {
  await performAccessibilityAction(/^Test date 1/, 'Remove test date');
  await pressButtons(/^Birth date/);
  await typeDigits('0');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
