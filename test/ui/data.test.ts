import { screen } from 'expo-router/testing-library';

import { serializeExportFile } from '../../services/domain/exportFile';
import { createPickedFile } from '../fakes/fakeAdapters';
import { createCase, createItems, createTemplate, createUserData, NOW } from '../support/builders';
import { launchApp, readStoredData, renderApp } from '../support/renderApp';
import {
  enterExampleDates,
  expectNoText,
  expectText,
  getButton,
  navigateBack,
  pickImportText,
  pressButtons,
  selectOption,
} from '../support/userActions';

const fileText = serializeExportFile(
  createUserData({ cases: [createCase({ code: 'CD' })], templates: [createTemplate()] }),
  NOW,
);
const renderDataScreen = (options) =>
  renderApp({ cases: [createCase()], initialUrl: '/data', ...options });

describe('export', () => {
  it('shares a dated CSV file', async () => {
    const { files } = await renderDataScreen();
    await pressButtons(/^Export CSV/);
    expect(files.cachedFiles).toEqual([
      { name: 'agemark-2025-08-02.csv', format: 'csv', text: expect.stringContaining('Case AB') },
    ]);
  });

  it('deletes the previous file at the next export', async () => {
    const { files } = await renderDataScreen();
    await pressButtons(/^Export CSV/, /^Export JSON/);
    expect(files.cachedFiles).toMatchObject([{ format: 'json' }]);
  });

  it('deletes the file at the next launch', async () => {
    const adapters = await renderDataScreen();
    await pressButtons(/^Export JSON/);
    screen.unmount();
    await launchApp(adapters);
    expect(adapters.files.cachedFiles).toEqual([]);
  });

  it('opens no second share sheet while one is open', async () => {
    const { files } = await renderDataScreen();
    files.shareFile.mockReturnValue(new Promise(() => undefined));
    await pressButtons(/^Export CSV/, /^Export JSON/);
    expect(files.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const { files } = await renderDataScreen();
    files.shareFile.mockRejectedValue(new Error('shareFile rejected'));
    await pressButtons(/^Export JSON/);
    expectText(/^Export failed/);
  });
});

describe('import', () => {
  it('does nothing when the picker is cancelled', async () => {
    await renderDataScreen();
    await pressButtons(/^Import JSON/);
    expect(screen).toHavePathname('/data');
    expectNoText(/nothing imported/);
  });

  it('shows what Replace deletes before it writes', async () => {
    const adapters = await renderDataScreen();
    await pickImportText(adapters, fileText);
    await selectOption('Replace');
    expectText('Cases deleted');
    expect(adapters.storage.writeCount).toBe(0);
  });

  it.each([
    ['Merge', 'Merge 1 case', ['AB', 'CD']],
    ['Replace', 'Replace my data', ['CD']],
  ])('stores the result of %s', async (mode, buttonName, expectedCodes) => {
    const adapters = await renderDataScreen();
    await pickImportText(adapters, fileText);
    await selectOption(mode);
    await pressButtons(buttonName);
    expect((await readStoredData(adapters)).cases.map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('names the cause of a rejection on a second line', async () => {
    await pickImportText(await renderDataScreen(), 'case,birthDate');
    expectText('File not recognised; nothing imported.');
    expectText(/looks like a CSV file/);
  });

  it.each([
    ['valid', fileText],
    ['invalid', '{'],
  ])('deletes the cached copy of a file that is %s', async (_description, text) => {
    const adapters = await renderDataScreen();
    await pickImportText(adapters, text);
    expect(adapters.files.pickedFile.deleteCachedCopy).toHaveBeenCalledTimes(1);
  });

  it('refuses an oversized file without reading it', async () => {
    const { files } = await renderDataScreen();
    files.pickedFile = createPickedFile(fileText, 6_000_000);
    await pressButtons(/^Import JSON/);
    expectText('The file is larger than the 5 MB limit.');
    expect(files.pickedFile.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a merge that would exceed a limit', async () => {
    await pickImportText(
      await renderDataScreen({ templates: createItems(100, createTemplate) }),
      fileText,
    );
    expectText(/at most 100 templates/);
    expect(getButton('Merge 1 case')).toBeDisabled();
  });
});

it('deletes the calculation, the copy history and cached files with all data', async () => {
  const { files } = await renderApp();
  await enterExampleDates();
  await pressButtons('Copy', 'Settings', /^Data/, /^Export JSON/, /^Delete all data/, 'Delete all');
  await navigateBack();
  await navigateBack();
  await pressButtons('Tape');
  expectText('Nothing copied yet.');
  expectNoText('20 March 2018');
  expect(files.cachedFiles).toEqual([]);
});
