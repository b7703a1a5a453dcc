import { screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '../../services/domain/retention';
import { renderApp } from '../support/renderApp';
import {
  changeSetting,
  enterExampleDates,
  expectNoText,
  expectText,
  getButton,
  pressButtons,
  pressKeys,
  togglePreterm,
  typeDigits,
} from '../support/userActions';

describe('typing a date', () => {
  it.each([
    ['dmy', '03042018', '3 April 2018'],
    ['mdy', '03042018', 'March 4, 2018'],
    ['ymd', '20180304', '2018 March 4'],
  ])('echoes the month name in the locale order %s', async (dateOrder, digits, expected) => {
    await renderApp({ dateOrder });
    await typeDigits(digits);
    expectText(expected);
  });

  it('keeps the meaning of typed digits when the date order changes', async () => {
    await renderApp();
    await typeDigits('03/04/2018');
    await changeSetting('Month first');
    expectText('April 3, 2018');
  });

  it('keeps focus on an invalid date and names the cause', async () => {
    await renderApp();
    await typeDigits('30/02/2026 0208');
    expectText('February 2026 has 28 days');
    expect(getButton(/^Birth date/)).toBeSelected();
  });

  it('ignores extra digits in the last field', async () => {
    await renderApp();
    await enterExampleDates();
    await typeDigits('99');
    expectText('7;4;12');
  });

  it('reports an incomplete date only after focus leaves it', async () => {
    await renderApp();
    await typeDigits('200');
    expectNoText('Date is incomplete');
    await pressKeys('Next');
    expectText('Date is incomplete');
  });

  it('reports a test date before the birth date and disables copy', async () => {
    await renderApp();
    await typeDigits('20/03/2018 19/03/2018');
    expectText('Test date is before birth date');
    expect(getButton('Copy')).toBeDisabled();
  });

  it('calculates a future date with a note', async () => {
    await renderApp();
    await typeDigits('20/03/2018 03/08/2025');
    expectText('3 August 2025 · future');
    expectText('7;4;13');
  });

  it('plays a haptic for each key', async () => {
    const { haptics } = await renderApp();
    await pressKeys('2', 'Clear');
    expect(haptics.playTap).toHaveBeenCalledTimes(2);
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await renderApp();
    await enterExampleDates();
  });

  it('wraps to the birth date on Next, where the next digits replace it', async () => {
    await pressKeys('Next');
    await typeDigits('21/03/2018');
    expectText('7;4;11');
  });

  it('removes the result on Backspace', async () => {
    await pressKeys('Backspace');
    expect(getButton('Test date, day 02, month 08, year 202')).toBeSelected();
    expect(getButton('Copy')).toBeDisabled();
  });

  it('empties only the focused field on Clear', async () => {
    await pressKeys('Clear');
    expect(getButton(/^Test date, empty/)).toBeSelected();
    expectText('20 March 2018');
  });

  it('moves to the previous field on Backspace in an empty field', async () => {
    await pressKeys('Clear', 'Backspace');
    expect(getButton('Birth date, 20 March 2018')).toBeSelected();
  });
});

describe('segment editing', () => {
  beforeEach(async () => {
    await renderApp();
    await typeDigits('01/01/2020');
    await pressButtons(/^Birth date/);
  });

  it.each([
    ['day', '15', '15 January 2020'],
    ['month', '02', '1 February 2020'],
    ['year', '2019', '1 January 2019'],
  ])('replaces only the %s', async (segment, digits, expected) => {
    await pressButtons(`Edit ${segment}`);
    await typeDigits(digits);
    expectText(expected);
  });

  it('continues into the following segments', async () => {
    await pressButtons('Edit day');
    await typeDigits('15/09/2019');
    expectText('15 September 2019');
  });

  it('deletes inside the selected segment on Backspace', async () => {
    await pressButtons('Edit month');
    await pressKeys('Backspace', '9');
    expectText('1 September 2020');
  });

  it('offers segments only in the focused date', async () => {
    await pressKeys('Next');
    expect(screen.queryByRole('button', { name: 'Edit month' })).toBeNull();
  });
});

describe('Today', () => {
  it('reads the clock at each press', async () => {
    const { clock } = await renderApp();
    await typeDigits('20/03/2018');
    await pressKeys('Today');
    clock.time += MILLISECONDS_PER_DAY;
    await pressKeys('Today');
    expectText('3 August 2025');
  });

  it('fills the first empty test date from the days field', async () => {
    await renderApp();
    await togglePreterm();
    await typeDigits('01/01/2025 30w');
    await pressKeys('Today');
    expectText('Corrected 0;4;23');
  });
});

describe('Preterm', () => {
  beforeEach(async () => {
    await renderApp();
    await typeDigits('01/01/2025 01/07/2025');
    await togglePreterm();
  });

  it('shows no result until the weeks are complete', async () => {
    await typeDigits('3');
    expect(getButton('Copy')).toBeDisabled();
  });

  it('shows the due date', async () => {
    await typeDigits('30');
    expectText('Due 12 Mar 2025');
  });

  it('keeps focus on invalid weeks and names the range', async () => {
    await typeDigits('50');
    expectText('Weeks must be 22 to 42');
    expect(getButton(/^Weeks/)).toBeSelected();
  });

  it('ignores an invalid gestational age after it is turned off', async () => {
    await typeDigits('50');
    await togglePreterm();
    expectText('0;6;0');
  });
});
