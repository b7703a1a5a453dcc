import { act, screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '../../services/domain/retention';
import { createCase, createItems, createTimestamp } from '../support/builders';
import { readStoredData, renderApp } from '../support/renderApp';
import {
  addTestDate,
  changeSetting,
  enterExampleDates,
  expectNoText,
  expectText,
  fillField,
  getButton,
  openCase,
  performAccessibilityAction,
  pressButtons,
  pressKeys,
  navigateBack,
  saveCase,
  selectOption,
  togglePreterm,
  typeDigits,
} from '../support/userActions';

const readCases = async (adapters) => (await readStoredData(adapters)).cases;

describe('saving', () => {
  it('stores the dates, the gestational age and the rules, and skips empty rows', async () => {
    const adapters = await renderApp({ settings: { correctionMethod: 'fromDueDate' } });
    await togglePreterm();
    await typeDigits('20/03/2018 30w2d 02/08/2025');
    await pressButtons('+ Test date');
    await saveCase(' AB ');
    expect(await readCases(adapters)).toEqual([
      createCase({ id: 'generated-1', gaWeeks: 30, gaDays: 2, correctionMethod: 'fromDueDate' }),
    ]);
  });

  it('shows the deletion date', async () => {
    await renderApp();
    await enterExampleDates();
    await pressButtons('Save case');
    expectText('Deleted from this device on 31 Oct 2025');
  });

  it.each([
    ['20/03/2018', 'Enter a test date first.'],
    ['20/03/2018 30/02/2026', 'Test date 1: February 2026 has 28 days.'],
    ['20/03', 'Birth date: Date is incomplete.'],
  ])('is blocked for %s with "%s"', async (digits, expected) => {
    await renderApp();
    await typeDigits(digits);
    await pressButtons('Save case');
    expectText(expected);
  });
});

describe("saving under another case's code", () => {
  let adapters;
  beforeEach(async () => {
    adapters = await renderApp({ cases: [createCase({ birthDate: '2016-11-09' })] });
    await enterExampleDates();
    await pressButtons('Save case');
    await fillField('Code or initials', 'ab');
  });

  it('shows both birth dates', () => {
    expectText(/Saved: born 9 Nov 2016. This one: born 20 Mar 2018/);
  });

  it.each([
    ['Update', ['2018-03-20']],
    ['Save as new', ['2016-11-09', '2018-03-20']],
  ])('stores the birth dates that %s implies', async (buttonName, expected) => {
    await pressButtons(buttonName);
    expect((await readCases(adapters)).map(({ birthDate }) => birthDate)).toEqual(expected);
  });
});

describe('an open case', () => {
  const savedCase = createCase({ dayRule: 'calendar', daysSinceSave: 10 });
  let adapters;
  beforeEach(async () => {
    adapters = await renderApp({ cases: [savedCase] });
    await openCase('AB');
  });

  it('uses its saved rules and writes nothing', () => {
    expectText('7;4;13');
    expect(adapters.storage.writeCount).toBe(0);
  });

  it('switches to the settings on "Use my settings"', async () => {
    await pressButtons('Use my settings');
    expectText('7;4;12');
  });

  it('follows a rule changed in Settings', async () => {
    await changeSetting('Drop');
    expectText('Calendar · days dropped');
  });

  it('takes a change from the rules sheet without a write', async () => {
    await pressButtons(/^Rules:/);
    await selectOption('Drop');
    expectText('Calendar · days dropped');
    expect(adapters.storage.writeCount).toBe(0);
  });

  it('takes a change from the rules sheet after its stored copy has expired', async () => {
    adapters.clock.time += 90 * MILLISECONDS_PER_DAY;
    await act(async () => adapters.lifecycle.emitForeground());
    await pressButtons(/^Rules:/);
    await selectOption('Drop');
    expectText('Calendar · days dropped');
  });

  it('is updated by Save', async () => {
    await addTestDate('01/01/2025');
    await pressButtons('Save case', 'Update case');
    expect(await readCases(adapters)).toEqual([
      {
        ...savedCase,
        testDates: ['2025-08-02', '2025-01-01'],
        updatedAt: createTimestamp(0),
        expiresAt: createTimestamp(90),
      },
    ]);
  });

  it('can be saved as a second case under another code', async () => {
    await saveCase('AB-2', 'Save as new');
    expect(await readCases(adapters)).toMatchObject([savedCase, { code: 'AB-2' }]);
  });

  it('is detached by a change of birth date', async () => {
    await pressButtons(/^Birth date/);
    await typeDigits('01/01/2020');
    await saveCase('CD');
    expect(await readCases(adapters)).toMatchObject([
      savedCase,
      { code: 'CD', dayRule: 'borrow30' },
    ]);
  });

  it('keeps its rules when the same birth date is typed again', async () => {
    await pressButtons(/^Birth date/);
    await typeDigits('20/03/2018');
    expectText('7;4;13');
  });

  it('offers Undo when Today replaces a saved date', async () => {
    adapters.clock.time += MILLISECONDS_PER_DAY;
    await pressKeys('Today');
    await pressButtons('Undo');
    expectText('2 August 2025');
  });

  it('is cleared from the Calculator when it is deleted', async () => {
    await pressButtons('Cases');
    await performAccessibilityAction(/^AB/, 'Delete case');
    await pressButtons('Delete');
    await navigateBack();
    expectNoText('20 March 2018');
  });

  it('needs no Undo when it is replaced without edits', async () => {
    await openCase('AB');
    expectNoText('Undo');
  });
});

it('offers Undo when a case opens over unsaved input', async () => {
  await renderApp({ cases: [createCase()] });
  await typeDigits('01/01/2020');
  await openCase('AB');
  await pressButtons('Undo');
  expectText('1 January 2020');
});

describe('the list', () => {
  const cases = [createCase({ daysSinceSave: 16 }), createCase({ code: 'MK-07' })];
  const renderList = () => renderApp({ cases, initialUrl: '/cases' });

  it('shows the birth date, the date count and the days until deletion', async () => {
    await renderList();
    expect(getButton(/^AB/)).toHaveAccessibleName(
      'AB, Born 20 Mar 2018 · 1 test date, 74 days left',
    );
  });

  it('filters by part of a code in any letter case', async () => {
    await renderList();
    await fillField('Search by code', 'k-0');
    expect(screen.getByRole('button', { name: /days left$/ })).toHaveAccessibleName(/^MK-07/);
  });

  it('says when no code matches', async () => {
    await renderList();
    await fillField('Search by code', 'ZZ');
    expectText('No matching cases.');
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 2],
  ])(
    'has the expected case count after %s in the confirmation',
    async (buttonName, expectedCount) => {
      const adapters = await renderList();
      await performAccessibilityAction(/^AB/, 'Delete case');
      await pressButtons(buttonName);
      expect(await readCases(adapters)).toHaveLength(expectedCount);
    },
  );

  it('renders only a window of 2,000 cases', async () => {
    await renderApp({ cases: createItems(2000, createCase), initialUrl: '/cases' });
    expect(screen.getAllByText('AB').length).toBeLessThan(50);
  });
});

describe('retention', () => {
  const cases = [createCase({ daysSinceSave: 40 }), createCase({ code: 'CD', daysSinceSave: 10 })];
  const renderSettings = () => renderApp({ cases, initialUrl: '/settings' });

  it('purges on return to the foreground', async () => {
    const adapters = await renderApp({ cases });
    adapters.clock.time += 50 * MILLISECONDS_PER_DAY;
    await act(async () => adapters.lifecycle.emitForeground());
    expect(await readCases(adapters)).toEqual([cases[1]]);
  });

  it('recomputes expiresAt for a longer period', async () => {
    const adapters = await renderSettings();
    await selectOption('365 days');
    expect(await readCases(adapters)).toMatchObject([
      { expiresAt: createTimestamp(325) },
      { expiresAt: createTimestamp(355) },
    ]);
  });

  it('asks with a count before a shorter period deletes cases', async () => {
    const { storage } = await renderSettings();
    await selectOption('30 days');
    expectText('Delete 1 case now?');
    expect(storage.writeCount).toBe(0);
  });

  it('deletes those cases after confirmation', async () => {
    const adapters = await renderSettings();
    await selectOption('30 days');
    await pressButtons('Delete');
    expect(await readCases(adapters)).toMatchObject([
      { code: 'CD', expiresAt: createTimestamp(20) },
    ]);
  });
});
