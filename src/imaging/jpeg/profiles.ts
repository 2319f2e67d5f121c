import { ascii, joinBytes, word } from '../header/bytes';

const fixed = (values: number[]): number[] => values.flatMap((n) => word(Math.round(n * 65536)));
const typed = (type: string, ...body: number[][]): number[] =>
  [ascii(type), word(0), ...body].flat();

const D50 = [0.9642, 1, 0.8249];
/** Bradford's adaptation from D65 to D50. */
const ADAPTATION = [
  1.04788, 0.02292, -0.05022, 0.02959, 0.99048, -0.01707, -0.00925, 0.01508, 0.75168,
];
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

function localised(text: string): number[] {
  const utf16 = ascii(text).flatMap((code) => [0, code]);
  return typed('mluc', word(1), word(12), ascii('enUS'), word(utf16.length), word(28), utf16);
}

/** An ICC version 4 display profile with sRGB's curve, and primaries in XYZ. */
function makeProfile(name: string, red: number[], green: number[], blue: number[]): Uint8Array {
  const curve = typed('para', [0, 3, 0, 0], fixed(SRGB_CURVE));
  const tags = Object.entries({
    desc: localised(name),
    cprt: localised('CC0'),
    wtpt: typed('XYZ ', fixed(D50)),
    chad: typed('sf32', fixed(ADAPTATION)),
    rXYZ: typed('XYZ ', fixed(red)),
    gXYZ: typed('XYZ ', fixed(green)),
    bXYZ: typed('XYZ ', fixed(blue)),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  const table = word(tags.length);
  const bodies: number[] = [];
  for (const [tag, body] of tags) {
    table.push(
      ...ascii(tag),
      ...word(132 + 12 * tags.length + bodies.length),
      ...word(body.length),
    );
    bodies.push(...body, ...new Array<number>(-body.length & 3).fill(0));
  }
  const header = new Uint8Array(128);
  header.set(word(128 + table.length + bodies.length));
  header.set([4, 0x30, 0, 0, ...ascii('mntrRGB XYZ '), 0x07, 0xeb, 0, 1, 0, 1], 8);
  header.set(ascii('acsp'), 36);
  header.set(fixed(D50), 68);
  return joinBytes([header, Uint8Array.from([...table, ...bodies])]);
}

export const SRGB_PROFILE = makeProfile(
  'sRGB',
  [0.43607, 0.22249, 0.01392],
  [0.38515, 0.71687, 0.09708],
  [0.14307, 0.06061, 0.7141],
);

export const DISPLAY_P3_PROFILE = makeProfile(
  'Display P3',
  [0.51512, 0.2412, -0.00105],
  [0.29198, 0.69225, 0.04189],
  [0.1571, 0.06657, 0.78407],
);
