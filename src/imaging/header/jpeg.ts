import type { Size } from '@/domain/geometry';
import { cutShort, damaged, joinBytes, textAt, viewOf, type Container, type Reader } from './bytes';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const EXIF = 0xe1;
const ICC = 0xe2;
/** Baseline, extended and progressive. Decoders here know no other kind of frame. */
const FRAMES = [0xc0, 0xc1, 0xc2];
const TAIL = 64 * 1024;

export interface Segment {
  marker: number;
  /** Where the body starts in the file, four bytes after the marker. */
  at: number;
  body: Uint8Array;
}

/** The segments before the pixels. The last is the start of the first scan. */
export async function readSegments(file: Reader): Promise<Segment[]> {
  const segments: Segment[] = [];
  for (let at = 2; segments.at(-1)?.marker !== START_OF_SCAN;) {
    const head = await file.take(at, 4);
    const marker = head[1]!;
    // Padding and stray bytes between segments are passed over, as libjpeg does.
    if (head[0] !== 0xff || marker === 0xff || marker === 0) {
      const last = segments.at(-1);
      if (++at > (last ? last.at + last.body.length : 0) + TAIL) throw damaged();
      continue;
    }
    const length = viewOf(head).getUint16(2) - 2;
    if (length < 0) throw damaged();
    segments.push({ marker, at: at + 4, body: await file.take(at + 4, length) });
    at += 4 + length;
  }
  return segments;
}

/**
 * The end marker cannot occur inside a scan, so any after the first scan starts shows that the
 * picture is whole. It is sought from the end, past a motion photo's video if need be.
 */
async function hasEnd(file: Reader, scanAt: number): Promise<boolean> {
  for (let end = file.size; end > scanAt + 1; end -= TAIL - 1) {
    const start = Math.max(scanAt, end - TAIL);
    const tail = await file.take(start, end - start);
    for (
      let at = tail.lastIndexOf(END_OF_IMAGE);
      at > 0;
      at = tail.lastIndexOf(END_OF_IMAGE, at - 1)
    ) {
      if (tail[at - 1] === 0xff) return true;
    }
  }
  return false;
}

export async function readJpeg(file: Reader, checkSize: (size: Size) => void): Promise<Container> {
  const segments = await readSegments(file);
  const tagged = (marker: number, tag: string): Segment[] =>
    segments.filter((each) => each.marker === marker && textAt(each.body, 0, tag.length) === tag);

  const frame = segments.find(({ marker }) => FRAMES.includes(marker));
  if (!frame) throw damaged();
  const stored = {
    width: viewOf(frame.body).getUint16(3),
    height: viewOf(frame.body).getUint16(1),
  };
  checkSize(stored);
  if (!(await hasEnd(file, segments.at(-1)!.at))) throw cutShort();

  const [exif] = tagged(EXIF, 'Exif\0');
  const profile = tagged(ICC, 'ICC_PROFILE\0').sort((a, b) => a.body[12]! - b.body[12]!);
  return {
    stored,
    exif: exif && { bytes: exif.body.subarray(6), tagAt: exif.at },
    profile: profile[0] && {
      bytes: joinBytes(profile.map(({ body }) => body.subarray(14))),
      tagsAt: profile.map(({ at }) => at),
    },
  };
}
