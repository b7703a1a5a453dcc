import {
  chooseImportFile,
  createUploadFile,
  getButton,
  navigateBack,
  NOW,
  openApp,
  openCase,
  openFormatPicker,
  SAMPLE_DATA,
  selectOption,
  swipeLeft,
  tapButtons,
} from './appActions';
import { serializeExportFile } from '../../services/domain/exportFile';

const userData = SAMPLE_DATA;
const [firstCase, secondCase, thirdCase] = userData.cases;
const importText = serializeExportFile(
  {
    ...userData,
    templates: [{ ...userData.templates[0], id: 'imported', name: 'Imported' }],
    cases: [
      { ...firstCase, id: 'added' },
      { ...secondCase, updatedAt: firstCase.updatedAt },
      thirdCase,
      { ...firstCase, id: 'expired', expiresAt: '2025-01-01T00:00:00.000Z' },
    ],
  },
  NOW,
);

const typeKeys = (text) => (page) => page.keyboard.type(text);
const pressButtons =
  (...names) =>
  (page) =>
    tapButtons(page, ...names);
const chooseOption = (name) => (page) => selectOption(page, name);
const loadCase = (code) => (page) => openCase(page, code);
const fillField = (name, text) => (page) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const scrollToText = (text) => (page) => page.getByText(text).scrollIntoViewIfNeeded();
const uploadText = (text) => (page) => chooseImportFile(page, createUploadFile(text));

const enterExample = typeKeys('2003201802082025');
const enablePreterm = (page) => page.getByRole('switch', { name: 'Preterm' }).tap();
const rejectClipboardWrites = (page) =>
  page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('writeText rejected'));
    document.execCommand = () => {
      throw new Error('execCommand rejected');
    };
  });
const rejectStorageWrites = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('setItem rejected');
    };
  });
const interceptFileChooser = (page) => page.on('filechooser', () => undefined);

/** Every screen and state: the options for `openApp`, and the steps that reach the state. */
export const SCREEN_STATES = {
  'calculator-empty': {},
  'calculator-typing': { steps: [typeKeys('200')] },
  'calculator-result': { steps: [enterExample] },
  'calculator-copied': { steps: [enterExample, pressButtons('Copy')] },
  'calculator-copy-failed': { steps: [enterExample, rejectClipboardWrites, pressButtons('Copy')] },
  'calculator-segment': { steps: [enterExample, pressButtons('Edit month')] },
  'calculator-longest-age': { steps: [typeKeys('0101192531122025')] },
  'calculator-invalid-date': { steps: [typeKeys('2003201830022026')] },
  'calculator-undo': { steps: [enterExample, pressButtons('New child')] },
  'calculator-invalid-weeks': { steps: [typeKeys('01012025'), enablePreterm, typeKeys('50')] },
  'calculator-pma': { steps: [enablePreterm, typeKeys('0101202530015022025')] },
  'calculator-corrected': { steps: [enablePreterm, typeKeys('0101202530001072025')] },
  'calculator-rows': {
    steps: [
      enterExample,
      pressButtons('+ Test date'),
      typeKeys('14022026'),
      pressButtons('+ Test date'),
    ],
  },
  'calculator-preterm-rows': {
    userData,
    steps: [loadCase('MK-07'), pressButtons('+ Test date'), typeKeys('30022026')],
  },
  'calculator-six-rows': { userData, steps: [loadCase('WMH-2023-048')] },
  'calculator-case-rules': { userData, steps: [loadCase('S-114')] },
  'storage-read-failed': { storedText: '{' },
  'storage-start-fresh': { storedText: '{', steps: [pressButtons('Start fresh')] },
  'storage-write-failed': {
    path: '/settings',
    steps: [rejectStorageWrites, chooseOption('Calendar')],
  },
  'format-picker': { userData, steps: [loadCase('AB'), openFormatPicker] },
  'format-picker-days-hidden': {
    userData,
    steps: [loadCase('S-114'), openFormatPicker, scrollToText('hides days')],
  },
  rules: { userData, steps: [enterExample, pressButtons(/^Rules:/)] },
  'rules-edit-presets': {
    userData,
    steps: [loadCase('MK-07'), pressButtons(/^Rules:/, 'Edit presets')],
  },
  'rules-new-preset': {
    steps: [pressButtons(/^Rules:/, 'Save as preset'), fillField('Preset name', 'Vocabulary')],
  },
  'rules-delete-preset': {
    userData,
    steps: [pressButtons(/^Rules:/, 'Edit presets', 'Delete Motor')],
  },
  'steps-borrow30': { steps: [enterExample, pressButtons('Show working')] },
  'steps-calendar': { userData, steps: [loadCase('S-114'), pressButtons('Show working')] },
  'steps-corrected': {
    userData,
    steps: [loadCase('MK-07'), pressButtons('Show working'), scrollToText('Becomes')],
  },
  'steps-pma': {
    steps: [enablePreterm, typeKeys('0101202530015022025'), pressButtons('Show working')],
  },
  'save-case': {
    steps: [enterExample, pressButtons('Save case'), fillField('Code or initials', 'WMH-2023-048')],
  },
  'save-case-invalid': {
    steps: [enterExample, pressButtons('Save case'), fillField('Code or initials', 'Anna B')],
  },
  'save-case-same-code': {
    userData,
    steps: [enterExample, pressButtons('Save case'), fillField('Code or initials', 'mk-07')],
  },
  'save-case-failed': {
    steps: [
      enterExample,
      rejectStorageWrites,
      pressButtons('Save case'),
      fillField('Code or initials', 'AB'),
      pressButtons('Save case'),
    ],
  },
  cases: { userData, path: '/cases' },
  'cases-empty': { path: '/cases' },
  'cases-no-match': { userData, path: '/cases', steps: [fillField('Search by code', 'ZZ')] },
  'cases-delete': {
    userData,
    path: '/cases',
    steps: [
      (page) => swipeLeft(page, getButton(page, /^MK-07,/)),
      (page) => getButton(page, 'Delete').waitFor(),
    ],
  },
  'copy-history': {
    userData,
    steps: [enterExample, pressButtons('Copy'), loadCase('MK-07'), pressButtons('Copy', 'Tape')],
  },
  'copy-history-empty': { path: '/copy-history' },
  settings: { userData, path: '/settings' },
  'settings-display': { userData, path: '/settings', steps: [scrollToText('Date order')] },
  'settings-about': { path: '/settings', steps: [scrollToText('There is no account')] },
  'settings-default-format': {
    userData,
    path: '/settings',
    steps: [pressButtons(/^Default format/)],
  },
  'settings-retention': { userData, path: '/settings', steps: [chooseOption('30 days')] },
  templates: { userData, path: '/templates' },
  'templates-empty': { path: '/templates' },
  'template-longest': { userData, path: '/templates', steps: [pressButtons(/^Neonatal/)] },
  'template-unknown-token': {
    userData,
    path: '/templates',
    steps: [
      pressButtons(/^Report opening/),
      fillField('Text', 'Aged {y};{m} when tested on {date}'),
    ],
  },
  'template-invalid': { path: '/template-editor', steps: [pressButtons('Save template')] },
  'template-discard': {
    path: '/templates',
    steps: [pressButtons('New template'), fillField('Name', 'Draft'), navigateBack],
  },
  'template-delete': {
    userData,
    path: '/templates',
    steps: [pressButtons(/^Report opening/, 'Delete template')],
  },
  data: { userData, path: '/data' },
  'data-delete-all': { userData, path: '/data', steps: [pressButtons(/^Delete all data/)] },
  'import-in-progress': {
    path: '/data',
    steps: [interceptFileChooser, pressButtons(/^Import JSON/)],
  },
  'import-invalid': {
    path: '/data',
    steps: [uploadText('case,birthDate'), scrollToText('CSV file')],
  },
  'import-new-device': {
    path: '/data',
    steps: [uploadText(importText), scrollToText('New cases')],
  },
  'import-merge': {
    userData,
    path: '/data',
    steps: [uploadText(importText), chooseOption('Merge')],
  },
  'import-replace': {
    userData,
    path: '/data',
    steps: [uploadText(importText), chooseOption('Replace')],
  },
  'unknown-route': { path: '/unknown' },
  'error-boundary': {
    steps: [
      enterExample,
      pressButtons('Copy'),
      (page) => page.evaluate(() => delete Object.getPrototypeOf(new Date()).toLocaleTimeString),
      pressButtons('Tape'),
      scrollToText('Something went wrong.'),
    ],
  },
};

export async function openScreenState(page, stateName, displayOptions) {
  const { steps = [], ...launchOptions } = SCREEN_STATES[stateName];
  await openApp(page, { ...launchOptions, ...displayOptions });
  // A toast must outlast the inspection of its state, so timers of a second or more never fire.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delay) => (delay >= 1000 ? 0 : startTimer(callback, delay));
  });
  for (const runStep of steps) await runStep(page);
}
