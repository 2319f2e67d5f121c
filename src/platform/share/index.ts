import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fillFile } from '../files/fill-file';
import type { PrepareShare } from './types';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Removes the copy that the last share left. */
function clearOutbox(): void {
  if (outbox().exists) outbox().delete();
}

export const prepareShare: PrepareShare = async ({ name, mimeType, content }) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  clearOutbox();
  outbox().create();
  const file = new File(outbox(), 'outgoing');
  await fillFile(file, content);
  file.rename(name);
  return () => shareAsync(file.uri, { mimeType, dialogTitle: name });
};
