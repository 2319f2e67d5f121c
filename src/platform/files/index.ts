import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid';
import { StorageFullError } from '@/domain/errors';
import type { FileContent, FileEntry, FileLink, Files, IncomingFile, LocalFile } from './types';

const ROOT = 'library';
/** How iOS and Android word a full disk. Neither gives JavaScript a code for it. */
const DISK_FULL = /ENOSPC|no space left|(isn.t|not) enough space|out of space/i;

/** Wraps what the host handed over: here, the URI of a temporary file. */
export function incomingFile(body: LocalFile['body'], name: string): IncomingFile {
  const file = new File(body as string);
  return {
    ...localFile(file, name),
    discard() {
      if (file.exists) file.delete();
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

// iOS moves the app's container on update, so the root is looked up on every use.
const fileAt = (path: string): File => new File(Paths.document, ROOT, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, ROOT, path);

async function fill(file: File, content: FileContent): Promise<void> {
  if ('body' in content) return new File(content.body as string).copy(file);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    const chunks = content instanceof Uint8Array ? [content] : content;
    for await (const chunk of chunks) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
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
    const draftName = `draft-${nanoid()}`;
    try {
      const target = fileAt(path);
      const draft = new File(Paths.cache, draftName);
      await fill(draft, content);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await draft.move(target, { overwrite: true });
    } catch (error) {
      const draft = new File(Paths.cache, draftName);
      if (draft.exists) draft.delete();
      throw DISK_FULL.test(String(error)) ? new StorageFullError({ cause: error }) : error;
    }
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, ROOT, path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? walk(folder, path) : [];
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
