import { createCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { expectText, openCase, typeDigits } from '../support/userActions';

const mockRenderedIds = new Set();

/** Wraps an export in a Profiler, which reports a render of any component under it. */
function mockProfiledModule(modulePath, exportName) {
  const { Profiler } = jest.requireActual('react');
  const Component = jest.requireActual(modulePath)[exportName];
  return {
    [exportName]: (props) => (
      <Profiler
        id={`${exportName}${props.rowNumber ?? ''}`}
        onRender={(id) => mockRenderedIds.add(id)}
      >
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock('../../components/calculator/keypad/Keypad', () =>
  mockProfiledModule('../../components/calculator/keypad/Keypad', 'Keypad'),
);
jest.mock('../../components/calculator/fields/BirthCard', () =>
  mockProfiledModule('../../components/calculator/fields/BirthCard', 'BirthCard'),
);
jest.mock('../../components/calculator/fields/CompactTestRow', () =>
  mockProfiledModule('../../components/calculator/fields/CompactTestRow', 'CompactTestRow'),
);

async function openSixPretermRows() {
  const cases = [
    createCase({
      birthDate: '2025-01-01',
      gaWeeks: 30,
      gaDays: 0,
      testDates: Array(6).fill('2025-06-01'),
    }),
  ];
  const adapters = await renderApp({ cases });
  await openCase('AB');
  return adapters;
}

it('renders only the edited row for the digits of a test date', async () => {
  await openSixPretermRows();
  expect([...mockRenderedIds]).toEqual(
    expect.arrayContaining(['Keypad', 'BirthCard', 'CompactTestRow1']),
  );
  mockRenderedIds.clear();

  await typeDigits('01/07/2025');
  expectText('0;3;21');
  expect([...mockRenderedIds]).toEqual(['CompactTestRow6']);
});

it('writes nothing to storage for the digits of a test date', async () => {
  const { storage } = await openSixPretermRows();
  await typeDigits('01/07/2025');
  expect(storage.writeCount).toBe(0);
});
