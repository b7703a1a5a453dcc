import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { renderApp } from '../support/renderApp';
import {
  enterExampleDates,
  getButton,
  performAccessibilityAction,
  pressButtons,
  pressKeys,
  typeDigits,
} from '../support/userActions';

it('announces a new result once, through later focus and layout changes', async () => {
  const { screenReader } = await renderApp();
  await enterExampleDates();
  await pressKeys('Next');
  await pressButtons('+ Test date');
  expect(screenReader.announcements).toEqual(['7 years 4 months 12 days']);
});

it('announces an error once', async () => {
  const { screenReader } = await renderApp();
  await typeDigits('30/02/2026 1');
  expect(screenReader.announcements).toEqual(['February 2026 has 28 days']);
});

it('announces a toast once, through a change of screen', async () => {
  const { screenReader } = await renderApp();
  await enterExampleDates();
  await pressButtons('Copy', 'Tape');
  expect(screenReader.announcements).toEqual(['7 years 4 months 12 days', 'Copied 7;4;12']);
});

it('enters a digit on screen reader activation', async () => {
  await renderApp();
  if (Platform.OS === 'ios') fireEvent(getButton('2'), 'accessibilityTap');
  else await performAccessibilityAction('2', 'activate');
  expect(getButton(/^Birth date/)).toHaveAccessibleName(
    'Birth date, day 2, month empty, year empty',
  );
});

it('opens the format picker through an action', async () => {
  await renderApp();
  await enterExampleDates();
  await performAccessibilityAction('Copy', 'Choose a format');
  expect(screen).toHavePathname('/format-picker');
});
