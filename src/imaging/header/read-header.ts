import { UnreadablePhotoError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import {
  MAX_PHOTO_BYTES,
  maxMegapixels,
  type PhotoFormat,
  type PhotoHeader,
} from '@/domain/photo-format';
import { ascii, damaged, readerOf, type Container, type Readable } from './bytes';
import { isSrgb, readColourSpace, type ColourSpace } from './colour-space';
import { readExif } from './exif';
import { readHeif } from './heif';
import { readJpeg } from './jpeg';
import { readPng } from './png';
import { sniffFormat } from './sniff';
import { readWebp } from './webp';

/** A header with all that decoding needs. */
export interface FullHeader extends PhotoHeader {
  /** The size before `orientation` is applied. */
  stored: Size;
  /** The EXIF orientation, 1 to 8. */
  orientation: number;
  /** Null when the pixels are sRGB already, or when the decoder converts them. */
  colours: ColourSpace | null;
  /** Where the tags are that would make a decoder turn or convert the pixels itself. */
  tagsAt: number[];
}

const READERS = { jpeg: readJpeg, png: readPng, webp: readWebp, heic: readHeif, avif: readHeif };
/** No format knows this tag, and PNG takes its letter case to mean that it may be skipped. */
const UNKNOWN_TAG = ascii('skIp');

function checkSize(format: PhotoFormat, { width, height }: Size): void {
  if (!(width > 0 && height > 0)) throw damaged();
  const megapixels = (width * height) / 1e6;
  const most = maxMegapixels(format);
  // A camera's "64 megapixels" are 64.2.
  if (Math.floor(megapixels) > most) {
    const kind = format === 'webp' ? 'WebP' : format.toUpperCase();
    throw new UnreadablePhotoError(
      `It has ${Math.round(megapixels)} megapixels. The most for ${kind} is ${most}.`,
    );
  }
}

async function readContainer(file: Readable): Promise<Container & { format: PhotoFormat }> {
  if (file.size === 0) throw new UnreadablePhotoError('The file is empty.');
  const reader = readerOf(file);
  const format = sniffFormat(await reader.take(0, Math.min(file.size, 256)));
  if (file.size > MAX_PHOTO_BYTES) {
    throw new UnreadablePhotoError(
      `The file is ${Math.ceil(file.size / 1e6)} MB. The most is ${MAX_PHOTO_BYTES / 1e6} MB.`,
    );
  }
  try {
    return { format, ...(await READERS[format](reader, (size) => checkSize(format, size))) };
  } catch (error) {
    // A field that points outside its own chunk.
    throw error instanceof RangeError ? damaged(error) : error;
  }
}

export async function readHeader(file: Readable): Promise<FullHeader> {
  const { format, stored, exif, profile } = await readContainer(file);
  const facts = readExif(exif?.bytes);
  const orientation = exif?.tagAt === undefined ? 1 : facts.orientation;
  // AVIF's colours are bound up with its decoding, which is the host's.
  const colours = profile && format !== 'avif' ? readColourSpace(profile.bytes) : null;
  return {
    format,
    ...(orientation > 4 ? { width: stored.height, height: stored.width } : stored),
    takenAt: facts.takenAt,
    stored,
    orientation,
    colours: colours && !isSrgb(colours) ? colours : null,
    tagsAt: [exif?.tagAt ?? [], (colours && profile?.tagsAt) ?? []].flat(),
  };
}

export async function probe(file: Readable): Promise<PhotoHeader> {
  const { format, width, height, takenAt } = await readHeader(file);
  return { format, width, height, takenAt };
}

/**
 * Reads a file with its orientation and profile hidden. Decoders differ in which of the two they
 * apply and when, so none is given the chance, and the renderer applies both.
 */
export async function readBare(
  file: Readable,
  header: FullHeader,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await file.read(0, file.size);
  for (const at of header.tagsAt) bytes.set(UNKNOWN_TAG, at);
  return bytes;
}
