import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFormat, Files } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const SHARING_OPTIONS: Record<ExportFormat, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const deviceFiles: Files = {
  async shareFile({ name, format, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The file outlives this call, because an Android receiver may read it after the sheet closes.
    await shareAsync(file.uri, SHARING_OPTIONS[format]);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Mail and chat apps relabel JSON attachments, so every MIME type is accepted.
      type: '*/*',
      // iOS already hands over a private copy; copying that again would leave it undeleted.
      copyToCacheDirectory: Platform.OS !== 'ios',
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` is absent for some Android document providers.
      byteCount: file.size,
      readBytes: () => file.bytes(),
      deleteCachedCopy: async () => file.delete(),
    };
  },

  async clearCache() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
