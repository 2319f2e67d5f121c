import { incomingFile } from '../files';
import type { IncomingFile } from '../files/types';
import type { Picker } from './types';

// expo-image-picker decodes every file to measure it, and reports HEIC as 0×0. An input does neither.
function pickFiles(accept: string): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    accept,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve([...(input.files ?? [])].map((file) => incomingFile(file, file.name)));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const picker: Picker = {
  hasPhotoLibrary: false,
  pickPhotos: () => pickFiles('image/*,.heic,.heif,.avif'),
  pickArchives: () => pickFiles('.zip'),
  recoverPicked: () => Promise.resolve([]),
};
