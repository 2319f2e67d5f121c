import { zlibSync } from 'fflate';
import type { Pixels } from '@/domain/pixels';
import { ascii, word } from './header/bytes';

/** Gradients below this many levels are noise or a soft shadow. */
const FLOOR = 12;
const GAIN = 6;

const CRC_TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  for (let bit = 0; bit < 8; bit++) byte = byte & 1 ? 0xedb88320 ^ (byte >>> 1) : byte >>> 1;
  return byte;
});

function chunk(type: string, data: Iterable<number>): number[] {
  const body = [...ascii(type), ...data];
  const crc = body.reduce((sum, byte) => CRC_TABLE[(sum ^ byte) & 255]! ^ (sum >>> 8), -1);
  return [...word(body.length - 4), ...body, ...word(~crc)];
}

/** A picture's outlines, in cyan on a clear ground, as a PNG whose palette holds their opacity. */
export function edgePng({ width, height, data }: Pixels): Uint8Array {
  const rows = new Uint8Array((width + 1) * height);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      let steepest = 0;
      for (let at = (y * width + x) * 4, end = at + 3; at < end; at++) {
        const slope =
          Math.abs(data[at + 4]! - data[at - 4]!) +
          Math.abs(data[at + 4 * width]! - data[at - 4 * width]!);
        if (slope > steepest) steepest = slope;
      }
      rows[y * (width + 1) + 1 + x] = Math.min(255, Math.max(0, steepest - FLOOR) * GAIN);
    }
  }
  const levels = Array.from({ length: 256 }, (_, level) => level);
  return Uint8Array.from([
    ...[137, 80, 78, 71, 13, 10, 26, 10],
    ...chunk('IHDR', [...word(width), ...word(height), 8, 3, 0, 0, 0]),
    ...chunk(
      'PLTE',
      levels.flatMap(() => [0, 200, 255]),
    ),
    ...chunk('tRNS', levels),
    ...chunk('IDAT', zlibSync(rows, { level: 1 })),
    ...chunk('IEND', []),
  ]);
}
