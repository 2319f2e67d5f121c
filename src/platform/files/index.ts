import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid';
import { StorageFullError } from '@/domain/errors';
import { fillFile } from './fill-file';
import type { FileEntry, FileLink, Files, IncomingFile, LocalFile } from './types';

const ROOT = 'library';
const WITH_PARENTS = { intermediates: true, idempotent: true };
/** How iOS and Android word a full disk. Neither gives JavaScript a code for it. */
const DISK_FULL = /ENOSPC|no space left|(isn.t|not) enough space|out of space/i;

/** Wraps what the host handed over: here, a URI. */
export function incomingFile(body: LocalFile['body'], name: string): IncomingFile {
  const file = new File(body as string);
  return {
    ...localFile(file, name),
    discard() {
      // Android's document picker gives a content: URI, which is the maker's own file and no copy.
      if (file.uri.startsWith('file:') && file.exists) file.delete();
    },
  };
}

export function linkTo(file: LocalFile): FileLink {
  return { uri: file.body as string, release: () => undefined };
}

function localFile(file: File, name: string): LocalFile {
  const { size } = file;
  return {
    name,
    size,
    body: file.uri,
    async read(offset, length) {
      if (offset >= size) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

// expo-file-system's own joining leaves `[`, `]` and `|` as they are, which Android's parser refuses.
function uriOf(parts: string[]): string {
  const escaped = [ROOT, ...parts.filter(Boolean)].map(encodeURIComponent);
  return Paths.document.uri.replace(/\/?$/, '/') + escaped.join('/');
}

const fileAt = (path: string): File => new File(uriOf(path.split('/')));
const folderAt = (path: string): Directory => new Directory(uriOf(path.split('/')));
const parentOf = (path: string): Directory => new Directory(uriOf(path.split('/').slice(0, -1)));

let hasWritten = false;

/** The folder of files being written. What is in it at launch was left by a run that died. */
function drafts(): Directory {
  const folder = new Directory(Paths.cache, 'drafts');
  if (!hasWritten && folder.exists) folder.delete();
  hasWritten = true;
  return folder;
}

function walk(folder: Directory, prefix: string): FileEntry[] {
  return folder.list().flatMap((entry) => {
    const path = prefix ? `${prefix}/${entry.name}` : entry.name;
    return entry instanceof File ? [{ path, size: entry.size }] : walk(entry, path);
  });
}

export const files: Files = {
  async open(path) {
    const file = fileAt(path);
    return file.exists ? localFile(file, file.name) : null;
  },

  // Native writes are not atomic, so the file is made in the cache and then moved into place.
  async write(path, content) {
    const folder = drafts();
    const draft = new File(folder, nanoid());
    try {
      folder.create(WITH_PARENTS);
      await fillFile(draft, content);
      parentOf(path).create(WITH_PARENTS);
      await draft.move(fileAt(path), { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw DISK_FULL.test(String(error)) ? new StorageFullError({ cause: error }) : error;
    }
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(uriOf(path.split('/')));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? walk(folder, path) : [];
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
