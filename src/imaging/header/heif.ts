import type { Size } from '@/domain/geometry';
import { DISPLAY_P3_PROFILE } from '../jpeg/profiles';
import { cutShort, damaged, textAt, viewOf, type Container, type Reader } from './bytes';

const MAX_META_BYTES = 4_000_000;
/** The code for Display P3's primaries in an `nclx` box. */
const P3_PRIMARIES = 12;

interface IsoBox {
  type: string;
  body: Uint8Array;
}

/** Reads big-endian numbers of any width, one after another. */
function cursorOn(bytes: Uint8Array, from = 0): (width: number) => number {
  let at = from;
  return (width) => {
    if (at + width > bytes.length) throw damaged();
    at += width;
    return bytes.subarray(at - width, at).reduce((value, byte) => value * 256 + byte, 0);
  };
}

function boxesIn(bytes: Uint8Array): IsoBox[] {
  const boxes: IsoBox[] = [];
  for (let at = 0; at + 8 <= bytes.length;) {
    const length = viewOf(bytes).getUint32(at);
    if (length < 8) throw damaged();
    boxes.push({ type: textAt(bytes, at + 4, 4), body: bytes.subarray(at + 8, at + length) });
    at += length;
  }
  return boxes;
}

function find(boxes: IsoBox[], type: string): Uint8Array | undefined {
  return boxes.find((box) => box.type === type)?.body;
}

function need(boxes: IsoBox[], type: string): Uint8Array {
  const body = find(boxes, type);
  if (!body) throw damaged();
  return body;
}

async function readMeta(file: Reader): Promise<IsoBox[]> {
  for (let at = 0; ;) {
    const head = await file.take(at, 16);
    const short = viewOf(head).getUint32(0);
    const length = short === 1 ? cursorOn(head, 8)(8) : short;
    if (textAt(head, 4, 4) === 'meta' && length > 12 && length < MAX_META_BYTES) {
      return boxesIn(await file.take(at + 12, length - 12));
    }
    if (length < 8) throw damaged();
    at += length;
  }
}

/** The primary picture's properties, in the order in which they apply, and everyone's. */
function readProperties(meta: IsoBox[]): { own: IsoBox[]; all: IsoBox[] } {
  const pitm = need(meta, 'pitm');
  const primary = cursorOn(pitm, 4)(pitm[0] ? 4 : 2);
  const iprp = boxesIn(need(meta, 'iprp'));
  const all = boxesIn(need(iprp, 'ipco'));
  const ipma = need(iprp, 'ipma');
  const wide = ipma[3]! & 1;
  const next = cursorOn(ipma, 4);
  for (let items = next(4); items > 0; items--) {
    const id = next(ipma[0] ? 4 : 2);
    const indices = Array.from({ length: next(1) }, () =>
      wide ? next(2) & 0x7fff : next(1) & 0x7f,
    );
    if (id === primary) return { own: indices.flatMap((index) => all[index - 1] ?? []), all };
  }
  throw damaged();
}

/** Decoders apply the crop and the turns that the container holds. */
function decodedSize(properties: IsoBox[]): Size {
  const extents = cursorOn(need(properties, 'ispe'), 4);
  let size = { width: extents(4), height: extents(4) };
  for (const { type, body } of properties) {
    const next = cursorOn(body);
    const fraction = (): number => Math.round(next(4) / next(4));
    if (type === 'clap') size = { width: fraction(), height: fraction() };
    if (type === 'irot' && next(1) % 2 === 1) size = { width: size.height, height: size.width };
  }
  return size;
}

function profileOf(properties: IsoBox[]): Uint8Array | undefined {
  const colours = properties.filter(({ type }) => type === 'colr').map(({ body }) => body);
  const icc = colours.find((body) => textAt(body, 0, 4) !== 'nclx');
  if (icc) return icc.subarray(4);
  return colours[0] && cursorOn(colours[0], 4)(2) === P3_PRIMARIES ? DISPLAY_P3_PROFILE : undefined;
}

/** Where each item's data lies in the file, by its id. */
function readLocations(iloc: Uint8Array): Map<number, { at: number; length: number }> {
  const version = iloc[0]!;
  const next = cursorOn(iloc, 4);
  const [first, second] = [next(1), next(1)];
  const locations = new Map<number, { at: number; length: number }>();
  for (let items = next(version < 2 ? 2 : 4); items > 0; items--) {
    const id = next(version < 2 ? 2 : 4);
    const inFile = version === 0 || (next(2) & 15) === 0;
    next(2);
    const base = next(second >> 4);
    for (let extents = next(2); extents > 0; extents--) {
      next(version === 0 ? 0 : second & 15);
      const extent = { at: base + next(first >> 4), length: next(first & 15) };
      if (inFile) locations.set(id, extent);
    }
  }
  return locations;
}

function exifItem(iinf: Uint8Array): number | undefined {
  for (const { body } of boxesIn(iinf.subarray(iinf[0] ? 8 : 6))) {
    const idWidth = body[0] === 2 ? 2 : 4;
    if (textAt(body, 6 + idWidth, 4) === 'Exif') return cursorOn(body, 4)(idWidth);
  }
  return undefined;
}

/** HEIC and AVIF. Their EXIF orientation only repeats the container's, so it has no tag to hide. */
export async function readHeif(file: Reader, checkSize: (size: Size) => void): Promise<Container> {
  const meta = await readMeta(file);
  const { own, all } = readProperties(meta);
  const stored = decodedSize(own);
  checkSize(stored);

  const locations = readLocations(need(meta, 'iloc'));
  if ([...locations.values()].some(({ at, length }) => at + length > file.size)) throw cutShort();
  const exifAt = locations.get(exifItem(need(meta, 'iinf')) ?? -1);
  const exif = exifAt && (await file.take(exifAt.at, exifAt.length));
  // Some cameras give the colours of a tiled picture only on its tiles.
  const profile = profileOf(find(own, 'colr') ? own : all);
  return {
    stored,
    exif: exif && { bytes: exif.subarray(4 + cursorOn(exif)(4)) },
    profile: profile && { bytes: profile, tagsAt: [] },
  };
}
