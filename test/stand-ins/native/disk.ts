import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { tempFolder } from '../../hosts';

const container = tempFolder();

/** The phone's storage: a real folder, new for each test file. */
export const disk = {
  documents: join(container, 'Documents'),
  cache: join(container, 'Caches'),
  /** Where `content://` URIs lead: the maker's own files, outside the app. */
  shared: join(container, 'Shared'),
  /** Writes use this up, and fail when it is spent. */
  freeBytes: 64e9,
  fullMessage: 'The file couldn’t be saved because there isn’t enough space.',
  /** What the document picker returns next. With none, the maker cancels. */
  picked: [] as string[],
};
for (const folder of [disk.documents, disk.cache, disk.shared]) mkdirSync(folder);

export const uriOf = (path: string): string =>
  pathToFileURL(path).href.replace(/[[\]|^]/g, encodeURIComponent);

/** As strict as both hosts together: iOS needs a scheme, and Android parses with java.net.URI. */
export function pathOf(uri: string): string {
  if (/[[\]|^ "<>\\`{}]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  const [, shared] = /^content:\/\/[^/]+\/(.+)/.exec(uri) ?? [];
  return shared ? join(disk.shared, decodeURIComponent(shared)) : fileURLToPath(uri);
}

export function spend(bytes: number): void {
  if (bytes > disk.freeBytes) throw new Error(disk.fullMessage);
  disk.freeBytes -= bytes;
}

/** Puts a file in the cache, as a picker, camera or recorder does, and returns its URI. */
export function cacheFile(name: string, bytes: Uint8Array): string {
  writeFileSync(join(disk.cache, name), bytes);
  return uriOf(join(disk.cache, name));
}
