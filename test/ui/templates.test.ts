import { fireEvent, screen } from 'expo-router/testing-library';

import { createItems, createTemplate } from '../support/builders';
import { readStoredData, rejectStorageWrites, renderApp } from '../support/renderApp';
import { expectText, fillField, navigateBack, pressButtons } from '../support/userActions';

async function renderEditor(options) {
  const adapters = await renderApp({
    templates: [createTemplate()],
    initialUrl: '/templates',
    ...options,
  });
  await pressButtons(/^Opening/);
  return adapters;
}

it('adds a template and returns to the list', async () => {
  const adapters = await renderApp({ initialUrl: '/templates' });
  await pressButtons('New template');
  await fillField('Name', 'Opening');
  await fillField('Text', 'Aged {y};{m}');
  await pressButtons('Save template');
  expect((await readStoredData(adapters)).templates).toEqual([
    createTemplate({ id: 'generated-1' }),
  ]);
  expect(screen).toHavePathname('/templates');
});

it('updates a template under its id', async () => {
  const adapters = await renderEditor();
  await fillField('Name', 'Summary');
  await pressButtons('Save template');
  expect((await readStoredData(adapters)).templates).toEqual([createTemplate({ name: 'Summary' })]);
});

it('inserts consecutive tokens at the cursor', async () => {
  await renderEditor();
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 0, end: 4 } },
  });
  await pressButtons('Insert Case code', 'Insert Days');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('{code}{d} {y};{m}');
});

it('previews an unknown token as typed, with a warning', async () => {
  await renderEditor();
  await fillField('Text', '{y} on {date}');
  expectText('7 on {date}');
  expectText('{date} is not a token. It is copied as typed.');
});

it.each([
  ['Name', '', 'Enter a name.'],
  ['Name', 'x'.repeat(31), 'Use 30 characters or fewer.'],
  ['Text', ' ', 'Enter the text to copy.'],
  ['Text', 'x'.repeat(81), 'Use 80 characters or fewer.'],
])('does not save the %s "%s"', async (label, text, expected) => {
  const { storage } = await renderEditor();
  await fillField(label, text);
  await pressButtons('Save template');
  expectText(expected);
  expect(storage.writeCount).toBe(0);
});

it.each([
  ['Keep editing', '/template-editor'],
  ['Discard', '/templates'],
])('asks before leaving unsaved edits, and follows "%s"', async (buttonName, expectedPathname) => {
  await renderEditor();
  await fillField('Name', 'Summary');
  await navigateBack();
  await pressButtons(buttonName);
  expect(screen).toHavePathname(expectedPathname);
});

it('keeps the edits after a failed write', async () => {
  rejectStorageWrites(await renderEditor());
  await fillField('Name', 'Summary');
  await pressButtons('Save template');
  expectText(/^Could not write/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summary');
});

it('resets the default format, as announced, when that template is deleted', async () => {
  const adapters = await renderEditor({ settings: { defaultFormatId: 'template-1' } });
  await pressButtons('Delete template');
  expectText(/The default returns to 7;4;12/);
  await pressButtons('Delete');
  expect(await readStoredData(adapters)).toMatchObject({
    templates: [],
    settings: { defaultFormatId: 'shortWithDays' },
  });
});

it('refuses a new template at the limit', async () => {
  await renderApp({ templates: createItems(100, createTemplate), initialUrl: '/templates' });
  await pressButtons('New template');
  expectText(/at most 100 templates/);
});
