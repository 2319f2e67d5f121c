import type { Size } from '@/domain/geometry';
import { cutShort, damaged, textAt, viewOf, type Container, type Reader } from './bytes';

/** Each of the three kinds of first chunk packs the size in its own way. */
function sizeOf(chunk: Uint8Array): Size {
  const word = (at: number): number => viewOf(chunk).getUint32(8 + at, true);
  switch (textAt(chunk, 0, 4)) {
    case 'VP8 ':
      return { width: word(6) & 0x3fff, height: (word(6) >>> 16) & 0x3fff };
    case 'VP8L':
      return { width: (word(1) & 0x3fff) + 1, height: ((word(1) >>> 14) & 0x3fff) + 1 };
    case 'VP8X':
      return { width: (word(3) >>> 8) + 1, height: (word(6) >>> 8) + 1 };
    default:
      throw damaged();
  }
}

export async function readWebp(file: Reader, checkSize: (size: Size) => void): Promise<Container> {
  const webp: Container = { stored: sizeOf(await file.take(12, 18)) };
  checkSize(webp.stored);
  const end = viewOf(await file.take(4, 4)).getUint32(0, true) + 8;
  if (end > file.size) throw cutShort();

  for (let at = 12; at + 8 <= end;) {
    const head = await file.take(at, 8);
    const length = viewOf(head).getUint32(4, true);
    const type = textAt(head, 0, 4);
    if (!/^[\w ]{4}$/.test(type)) throw damaged();
    if (type === 'ICCP') webp.profile = { bytes: await file.take(at + 8, length), tagsAt: [at] };
    if (type === 'EXIF') {
      const body = await file.take(at + 8, length);
      webp.exif = { bytes: body.subarray(textAt(body, 0, 4) === 'Exif' ? 6 : 0), tagAt: at };
    }
    at += 8 + length + (length % 2);
  }
  return webp;
}
