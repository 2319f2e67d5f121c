/** A file that can be read: picked, shot, recorded or stored. */
export interface LocalFile {
  readonly name: string;
  readonly size: number;
  /** What the host's own APIs take: a URI on phones, a `Blob` in browsers. */
  readonly body: string | Blob;
  /** Reads up to `length` bytes, fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** A file from a picker, camera or recorder. On phones it is a temporary copy. */
export interface IncomingFile extends LocalFile {
  /** Removes the temporary copy, if there is one. */
  discard(): void;
}

export interface FileEntry {
  path: string;
  size: number;
}

export type FileContent = Uint8Array | LocalFile | AsyncIterable<Uint8Array>;

/** A folder of the app's own. Paths are relative to it, with `/` between their parts. */
export interface Files {
  /** Null when the file is missing. Store no empty file: in browsers it counts as missing. */
  open(path: string): Promise<LocalFile | null>;
  /** Creates missing folders. The file appears whole or not at all; a full disk is a `StorageFullError`. */
  write(path: string, content: FileContent): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. `''` is everything. */
  remove(path: string): Promise<void>;
  /** Every file below a folder, at any depth. */
  list(folder: string): Promise<FileEntry[]>;
  /** Null when the host does not say. */
  freeBytes(): Promise<number | null>;
}

/** An address at which an image or audio player can load a file, until it is released. */
export interface FileLink {
  uri: string;
  release: () => void;
}
