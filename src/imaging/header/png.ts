import { unzlibSync } from 'fflate';
import type { Size } from '@/domain/geometry';
import { damaged, textAt, viewOf, type Container, type Reader } from './bytes';

const COLOUR_CHUNKS = ['iCCP', 'cICP', 'cHRM', 'gAMA'];
/** A matrix profile is far smaller, and no other kind is read here. */
const MAX_PROFILE_BYTES = 64 * 1024;

/** A broken profile is ignored, as decoders ignore it. */
function inflateProfile(chunk: Uint8Array): Uint8Array {
  try {
    return unzlibSync(chunk.subarray(chunk.indexOf(0) + 2));
  } catch {
    return new Uint8Array();
  }
}

export async function readPng(file: Reader, checkSize: (size: Size) => void): Promise<Container> {
  const header = viewOf(await file.take(16, 8));
  const png: Container = { stored: { width: header.getUint32(0), height: header.getUint32(4) } };
  checkSize(png.stored);

  const tagsAt: number[] = [];
  for (let at = 8, type = ''; type !== 'IEND';) {
    const head = await file.take(at, 8);
    const length = viewOf(head).getUint32(0);
    type = textAt(head, 4, 4);
    if (!/^[a-z]{4}$/i.test(type)) throw damaged();
    if (COLOUR_CHUNKS.includes(type)) tagsAt.push(at + 4);
    if (type === 'eXIf') png.exif = { bytes: await file.take(at + 8, length), tagAt: at + 4 };
    if (type === 'iCCP' && length < MAX_PROFILE_BYTES) {
      png.profile = { bytes: inflateProfile(await file.take(at + 8, length)), tagsAt };
    }
    at += 12 + length;
  }
  return png;
}
