import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '../../services/adapters/deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareJsonFile() {
  await deviceFiles.shareFile({ name: 'agemark.json', format: 'json', text: '{}' });
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickerCopy() {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write('{}');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'agemark.json', uri: file.uri }],
  });
  return file;
}

it('leaves the shared file readable after the share sheet closes', async () => {
  expect((await shareJsonFile()).textSync()).toBe('{}');
});

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

it('measures a picked file whose provider reports no size', async () => {
  createPickerCopy();
  expect(await deviceFiles.pickFile()).toMatchObject({ name: 'agemark.json', byteCount: 2 });
});

it('deletes exported and picked files from the cache', async () => {
  const files = [await shareJsonFile(), createPickerCopy()];
  await deviceFiles.clearCache();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
