import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'react-native';

import { renderApp } from '../support/renderApp';
import { changeSetting, enterExampleDates, expectText, pressButtons } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

it('applies only the stored theme at launch', async () => {
  const { appearance } = await renderApp({ settings: { theme: 'dark' } });
  expect(appearance.applyTheme.mock.calls).toEqual([['dark', '#0D1413']]);
});

it('matches the status bar to the theme', async () => {
  await renderApp();
  await changeSetting('Dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

it('returns to the Calculator from an unknown route', async () => {
  await renderApp({ initialUrl: '/unknown' });
  await pressButtons('Back to calculator');
  expect(screen).toHavePathname('/');
});

it('recovers from a render error with the calculation intact', async () => {
  await renderApp();
  await enterExampleDates();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const formatTime = jest.spyOn(Date.prototype, 'toLocaleTimeString').mockImplementation(() => {
    throw new Error('toLocaleTimeString failed');
  });
  await pressButtons('Copy', 'Tape');
  expectText('Something went wrong.');

  formatTime.mockRestore();
  await pressButtons('Try again');
  expectText('7 years, 4 months, 12 days');
});
