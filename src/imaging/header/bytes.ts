import { UnreadablePhotoError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { LocalFile } from '@/platform/files/types';

export type Readable = Pick<LocalFile, 'size' | 'read'>;

/** What a format's own structure says, before any of it is interpreted. */
export interface Container {
  /** The size that a decoder gives. */
  stored: Size;
  /** The EXIF block from its TIFF header on, and where in the file its four-letter tag is. */
  exif?: { bytes: Uint8Array; tagAt?: number };
  /** The ICC profile, and where the tags of the chunks that describe colour are. */
  profile?: { bytes: Uint8Array; tagsAt: number[] };
}

const WINDOW = 128 * 1024;

export function cutShort(): UnreadablePhotoError {
  return new UnreadablePhotoError('The file is cut short. Copy it again.');
}

export function damaged(cause?: unknown): UnreadablePhotoError {
  return new UnreadablePhotoError('The file is damaged.', { cause });
}

/** For a decoder's failure on a file whose header was sound. */
export function undecodable(cause: unknown): never {
  throw new UnreadablePhotoError('The picture in it is damaged, or this device cannot decode it.', {
    cause,
  });
}

export function textAt(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function ascii(text: string): number[] {
  return Array.from(text, (letter) => letter.charCodeAt(0));
}

/** The four bytes of a 32-bit number, highest first. */
export function word(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >> shift) & 255);
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function readableBytes(bytes: Uint8Array<ArrayBuffer>): Readable {
  return { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

/** A file whose reads are exact: one that runs past the end means that the file is cut short. */
export interface Reader {
  size: number;
  take(offset: number, length: number): Promise<Uint8Array>;
}

/** Reads ahead, since a header is many small pieces close together. */
export function readerOf(file: Readable): Reader {
  let start = 0;
  let held: Uint8Array = new Uint8Array();
  return {
    size: file.size,
    async take(offset, length) {
      if (offset + length > file.size) throw cutShort();
      if (offset < start || offset + length > start + held.length) {
        held = await file.read(offset, Math.max(length, WINDOW));
        start = offset;
      }
      return held.subarray(offset - start, offset - start + length);
    },
  };
}
