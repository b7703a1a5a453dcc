import { screen } from 'expo-router/testing-library';

import { serializeExportFile } from '../../services/domain/exportFile';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createStoredText } from '../fakes/fakeStorage';
import { createCase, createUserData, NOW } from '../support/builders';
import { advanceTime, launchApp, readStoredData, rejectStorageWrites } from '../support/renderApp';
import {
  changeSetting,
  enterExampleDates,
  expectNoText,
  expectText,
  pickImportText,
  pressButtons,
  saveCase,
  selectOption,
} from '../support/userActions';

async function launchWithStorage({
  editText = (text) => text,
  initialUrl,
  ...storageBehavior
} = {}) {
  const storedText = editText(await createStoredText(createUserData({ cases: [createCase()] })));
  const adapters = createFakeAdapters({ storedText });
  Object.assign(adapters.storage, storageBehavior);
  await launchApp(adapters, initialUrl);
  return { ...adapters, storedText };
}

async function attemptWrites() {
  await changeSetting('Calendar');
  await enterExampleDates();
  await saveCase('CD');
}

describe.each([
  ['a rejected read', { failsReads: true }, /could not read it/],
  ['corrupt JSON', { editText: (text) => text.slice(0, -9) }, /damaged/],
  ['wrong types', { editText: (text) => text.replace('\\"2018-03-20\\"', '2018') }, /damaged/],
  [
    'a newer version',
    { editText: (text) => text.replace('version\\":1', 'version\\":2') },
    /newer version/,
  ],
])('after %s', (_description, options, expectedCause) => {
  it('tells the user the cause', async () => {
    await launchWithStorage(options);
    expectText('Saved data could not be opened');
    expectText(expectedCause);
  });

  it('calculates but leaves the stored bytes unchanged', async () => {
    const { storage, storedText } = await launchWithStorage(options);
    await attemptWrites();
    expectText('7;4;13');
    expect(storage.getStoredText()).toBe(storedText);
  });
});

it('loads the stored cases on "Try again"', async () => {
  const { storage } = await launchWithStorage({ failsReads: true });
  storage.failsReads = false;
  await pressButtons('Try again', 'Cases');
  expectText('AB');
});

it('overwrites corrupt data only after "Start fresh" is confirmed', async () => {
  const adapters = await launchWithStorage({ editText: () => '{' });
  await pressButtons('Start fresh');
  expect(adapters.storage.getStoredText()).toBe('{');
  await pressButtons('Delete saved data');
  expect(await readStoredData(adapters)).toEqual(createUserData());
});

describe('a read slower than 5 s', () => {
  const launchSlowly = () => launchWithStorage({ readDelayMilliseconds: 8000 });

  it('renders nothing before the timeout', async () => {
    await launchSlowly();
    await advanceTime(4999);
    expect(screen.toJSON()).toBeNull();
  });

  it('tells the user and leaves the stored bytes unchanged', async () => {
    const { storage, storedText } = await launchSlowly();
    await advanceTime(5000);
    expectText('Saved data is still loading');
    await attemptWrites();
    expect(storage.getStoredText()).toBe(storedText);
  });

  it('lists the cases once it completes', async () => {
    await launchSlowly();
    await advanceTime(8000);
    await pressButtons('Cases');
    expectText('AB');
  });
});

describe('a failed write during save', () => {
  let adapters;
  beforeEach(async () => {
    adapters = await launchWithStorage();
    rejectStorageWrites(adapters);
    await enterExampleDates();
    await saveCase('CD');
  });

  it('tells the user and leaves the stored bytes unchanged', () => {
    expectText(/^Could not write to this device/);
    expect(adapters.storage.getStoredText()).toBe(adapters.storedText);
  });

  it('does not list the case', async () => {
    await pressButtons('Close', 'Cases');
    expectNoText(/CD/);
  });

  it('can be retried', async () => {
    adapters.storage.failsWrites = false;
    await pressButtons('Save case');
    expectText('Saved CD');
  });
});

it('tells the user and leaves the stored bytes unchanged after a failed write during import', async () => {
  const adapters = await launchWithStorage({ initialUrl: '/data' });
  rejectStorageWrites(adapters);
  await pickImportText(adapters, serializeExportFile(createUserData(), NOW));
  await selectOption('Replace');
  await pressButtons('Replace my data');
  expectText(/^Could not write to this device/);
  expect(adapters.storage.getStoredText()).toBe(adapters.storedText);
});

it('reports a failed settings write, and stores the change on "Try again"', async () => {
  const adapters = await launchWithStorage();
  rejectStorageWrites(adapters);
  await changeSetting('Calendar');
  expectText('Your last change was not saved');
  adapters.storage.failsWrites = false;
  await pressButtons('Try again');
  expect((await readStoredData(adapters)).settings.dayRule).toBe('calendar');
});
