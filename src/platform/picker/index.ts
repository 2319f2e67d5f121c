import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { incomingFile } from '../files';
import type { IncomingFile } from '../files/types';
import type { Picker } from './types';

function filesOf({ assets }: ImagePickerResult): IncomingFile[] {
  return (assets ?? []).map(({ uri, fileName }) =>
    incomingFile(uri, fileName ?? new File(uri).name),
  );
}

async function pickFiles(mimeTypes: string[]): Promise<IncomingFile[]> {
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes });
  return (result ?? []).map((file) => incomingFile(file.uri, file.name));
}

export const picker: Picker = {
  hasPhotoLibrary: true,

  async pickPhotos(from) {
    if (from === 'files') return pickFiles(['image/*']);
    return filesOf(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Together these hand over the original's bytes, not a second encoding.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      }),
    );
  },

  pickArchives: () =>
    pickFiles(['application/zip', 'application/x-zip-compressed', 'application/octet-stream']),

  async recoverPicked() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? filesOf(result) : [];
  },
};
