import { StorageFullError } from '@/domain/errors';
import type { FileContent, FileEntry, FileLink, Files, IncomingFile, LocalFile } from './types';

const ROOT = 'library';
/** Chromium lists the swap file of a write in progress beside its target. */
const SWAP_FILE = '.crswap';

/** Wraps what the host handed over: here, a `File` or `Blob`. */
export function incomingFile(body: LocalFile['body'], name: string): IncomingFile {
  const blob = body as Blob;
  return {
    name,
    size: blob.size,
    body,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    discard: () => undefined,
  };
}

export function linkTo(file: LocalFile): FileLink {
  const uri = URL.createObjectURL(file.body as Blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

function partsOf(path: string): string[] {
  return [ROOT, ...path.split('/').filter(Boolean)];
}

async function folderAt(parts: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const part of parts) folder = await folder.getDirectoryHandle(part, { create });
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const parts = partsOf(path);
  const name = parts.pop() ?? ROOT;
  return [await folderAt(parts, create), name];
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

/** In the middle of a large write, Chromium closes its data pipe before it says why. */
function isQuotaError(error: unknown): boolean {
  return isNamed(error, 'QuotaExceededError') || String(error).includes('data pipe');
}

async function unlessMissing<T>(work: () => Promise<T>): Promise<T | null> {
  try {
    return await work();
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return null;
    throw error;
  }
}

/** A file exists, empty, from the start of its first write. */
function isWritten({ size }: { size: number }): boolean {
  return size > 0;
}

/** The browser writes to a swap file, and puts it in place when the stream closes. */
async function fill(handle: FileSystemFileHandle, content: FileContent): Promise<void> {
  const stream = await handle.createWritable();
  try {
    if (content instanceof Uint8Array) await stream.write(content as Uint8Array<ArrayBuffer>);
    else if ('body' in content) await stream.write(content.body);
    else for await (const chunk of content) await stream.write(chunk as Uint8Array<ArrayBuffer>);
  } catch (error) {
    await stream.abort();
    throw error;
  }
  await stream.close();
}

async function walk(folder: FileSystemDirectoryHandle, prefix: string): Promise<FileEntry[]> {
  const found: Promise<FileEntry[] | null>[] = [];
  for await (const entry of folder.values()) {
    if (entry.name.endsWith(SWAP_FILE)) continue;
    const path = prefix ? `${prefix}/${entry.name}` : entry.name;
    found.push(
      unlessMissing(async () =>
        entry.kind === 'file' ? [{ path, size: (await entry.getFile()).size }] : walk(entry, path),
      ),
    );
  }
  return (await Promise.all(found)).flatMap((entries) => entries ?? []).filter(isWritten);
}

export const files: Files = {
  open: (path) =>
    unlessMissing(async () => {
      const [folder, name] = await locate(path);
      const file = await (await folder.getFileHandle(name)).getFile();
      return isWritten(file) ? incomingFile(file, name) : null;
    }),

  async write(path, content) {
    try {
      const [folder, name] = await locate(path, true);
      await fill(await folder.getFileHandle(name, { create: true }), content);
    } catch (error) {
      if (!(await files.open(path))) await files.remove(path);
      throw isQuotaError(error) ? new StorageFullError({ cause: error }) : error;
    }
  },

  async remove(path) {
    await unlessMissing(async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    });
  },

  list: async (folder) =>
    (await unlessMissing(async () => walk(await folderAt(partsOf(folder)), folder))) ?? [],

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota === undefined || usage === undefined ? null : quota - usage;
  },
};
