import type { Files, PickedFile } from '../../services/adapters/types';

const objectUrls: string[] = [];

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCachedCopy: async () => undefined,
  };
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFiles: Files = {
  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createPickedFile(file) : null);
      });
      input.click();
    }),

  async clearCache() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
