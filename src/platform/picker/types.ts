import type { IncomingFile } from '../files/types';

/** Each call resolves with nothing when the maker cancels. No permission is needed. */
export interface Picker {
  /** Whether the photo library and Files are separate places on this host. */
  readonly hasPhotoLibrary: boolean;
  pickPhotos(from: 'library' | 'files'): Promise<IncomingFile[]>;
  pickArchives(): Promise<IncomingFile[]>;
  /** What was picked while Android had closed the app behind its picker. */
  recoverPicked(): Promise<IncomingFile[]>;
}
