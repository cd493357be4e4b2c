import type { FileService, LocalFile } from '../../src/services/DeviceServices';

const ACCEPTED_EXTENSIONS = {
  document: '.pdf,.docx,.txt,.json',
  backup: '.json',
};

function toLocalFile(file: File): LocalFile {
  return {
    name: file.name,
    size: file.size,
    readRange: async (start, end) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
    // The browser reads the original file, so there is no copy.
    deleteCopy: () => Promise.resolve(),
  };
}

export const browserFiles: FileService = {
  pickFile: purpose =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_EXTENSIONS[purpose];
      input.onchange = () =>
        resolve(input.files?.[0] ? toLocalFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  /** Dropping a file on the preview stands in for "Open with". */
  subscribeToIncomingFiles(onFile) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    document.addEventListener(
      'dragover',
      event => event.preventDefault(),
      options,
    );
    document.addEventListener(
      'drop',
      event => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) {
          onFile(toLocalFile(file));
        }
      },
      options,
    );
    return () => subscription.abort();
  },

  deleteTemporaryFiles: () => Promise.resolve(),
};
