// The `FileSystem` native module. Where its Swift and Kotlin differ, this takes the stricter side.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { disk, pathOf, spend, uriOf } from './disk';

interface Options {
  overwrite?: boolean;
  intermediates?: boolean;
  idempotent?: boolean;
  append?: boolean;
  encoding?: 'utf8' | 'base64';
}

const statOf = (uri: string) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

class FileSystemPath {
  constructor(public uri: string) {}

  validatePath() {}

  delete() {
    if (!statOf(this.uri)) throw new Error('Unable to delete: path does not exist');
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }

  private clearTarget(to: FileSystemPath, { overwrite }: Options = {}): string {
    const name = to instanceof FileSystemDirectory ? basename(pathOf(this.uri)) : '';
    const target = join(pathOf(to.uri), name);
    if (!fs.existsSync(dirname(target))) throw new Error('Destination does not exist');
    if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists');
    fs.rmSync(target, { force: true, recursive: true });
    return target;
  }

  async copy(to: FileSystemPath, options?: Options) {
    const target = this.clearTarget(to, options);
    spend(fs.statSync(pathOf(this.uri)).size);
    fs.copyFileSync(pathOf(this.uri), target);
  }

  async move(to: FileSystemPath, options?: Options) {
    const target = this.clearTarget(to, options);
    fs.renameSync(pathOf(this.uri), target);
    this.uri = uriOf(target);
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  async readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }

  async writeBytes(bytes: Uint8Array) {
    spend(bytes.length);
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return statOf(this.uri)?.isFile() ?? false;
  }

  get size() {
    return statOf(this.uri)?.size ?? null;
  }

  create({ overwrite, intermediates }: Options = {}) {
    if (intermediates) fs.mkdirSync(dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }

  /** No mode creates the file. */
  open(mode = 'rw') {
    const { O_RDONLY, O_WRONLY, O_RDWR, O_APPEND, O_TRUNC } = fs.constants;
    const flags = { r: O_RDONLY, w: O_WRONLY, wa: O_WRONLY | O_APPEND, wt: O_WRONLY | O_TRUNC };
    return new FileHandle(fs.openSync(pathOf(this.uri), flags[mode as 'r'] ?? O_RDWR));
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return fs.readFileSync(pathOf(this.uri), 'utf8');
  }

  async base64() {
    return fs.readFileSync(pathOf(this.uri), 'base64');
  }

  async write(content: string | Uint8Array, { append, encoding }: Options = {}) {
    spend(content.length);
    fs.writeFileSync(pathOf(this.uri), content, { flag: append ? 'a' : 'w', encoding });
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists() {
    return statOf(this.uri)?.isDirectory() ?? false;
  }

  create({ idempotent, intermediates }: Options = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates ?? false });
  }

  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      uri: uriOf(join(entry.parentPath, entry.name)),
      isDirectory: entry.isDirectory(),
    }));
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(disk.documents)}/`,
  cacheDirectory: `${uriOf(disk.cache)}/`,
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  info: (uri: string) => ({
    exists: Boolean(statOf(uri)),
    isDirectory: statOf(uri)?.isDirectory() ?? null,
  }),
  async pickFileAsync({ multipleFiles }: { multipleFiles?: boolean }) {
    const files = disk.picked.splice(0).map((uri) => new FileSystemFile(uri));
    if (files.length === 0) throw new Error('File picking was cancelled by the user');
    return multipleFiles ? files : files[0];
  },
};
