import { expect, test } from '@playwright/test';

import { openApp, openCase, tapButtons } from './appActions';
import { createCase, createUserData } from '../support/builders';

test.describe('America/New_York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('counts PMA days across a daylight saving change', async ({ page }) => {
    await openApp(page);
    await page.getByRole('switch').tap();
    await page.keyboard.type('31/12/2022 28 0 13/03/2023');
    await expect(page.getByText('PMA 38w2d')).toBeVisible();
  });

  test('opens a stored date without a UTC shift', async ({ page }) => {
    await openApp(page, {
      userData: createUserData({ cases: [createCase({ birthDate: '1972-03-15' })] }),
    });
    await openCase(page, 'AB');
    await expect(page.getByText('15 March 1972')).toBeVisible();
  });
});

test.describe('Pacific/Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('enters the local date on Today while UTC is a day behind', async ({ page }) => {
    await openApp(page, { now: Date.parse('2024-11-19T09:00:00+13:00') });
    await tapButtons(page, 'Today');
    await expect(page.getByText('19 November 2024')).toBeVisible();
  });
});

test.describe('en-AU', () => {
  test.use({ locale: 'en-AU' });

  test('reads the day first', async ({ page }) => {
    await openApp(page);
    await page.keyboard.type('03042018');
    await expect(page.getByText('3 April 2018')).toBeVisible();
  });
});

test.describe('th-TH, whose calendar is Buddhist', () => {
  test.use({ locale: 'th-TH' });

  test('enters the Gregorian year on Today', async ({ page }) => {
    await openApp(page);
    await tapButtons(page, 'Today');
    await expect(page.getByText('2 August 2025')).toBeVisible();
  });
});
