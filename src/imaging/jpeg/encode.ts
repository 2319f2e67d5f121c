import type { Size } from '@/domain/geometry';
import type { JpegPlan } from '@/domain/render-plan';
import { ascii, joinBytes, readableBytes, readerOf } from '../header/bytes';
import { readSegments } from '../header/jpeg';
import type { Jpeg } from '../types';
import { SRGB_PROFILE } from './profiles';

/** Encodes one finished picture at a quality from 1 to 100. */
export type Encoder = (quality: number) => Promise<Uint8Array<ArrayBuffer>>;

const JFIF = 0xe0;
/** How often to try between the plan's quality and its floor. */
const GUESSES = 2;

const PROFILE_LENGTH = SRGB_PROFILE.length + 16;
const PROFILE_SEGMENT = joinBytes([
  Uint8Array.of(0xff, 0xe2, PROFILE_LENGTH >> 8, PROFILE_LENGTH & 255),
  Uint8Array.from(ascii('ICC_PROFILE\0\x01\x01')),
  SRGB_PROFILE,
]);

/** Replaces whatever metadata the encoder wrote, which differs by host, with the sRGB profile. */
async function tagAsSrgb(jpeg: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const segments = await readSegments(readerOf(readableBytes(jpeg)));
  const jfif = segments.find(({ marker }) => marker === JFIF);
  const firstTable = segments.find(({ marker }) => marker < JFIF)!;
  return joinBytes([
    jpeg.subarray(0, 2),
    jfif ? jpeg.subarray(jfif.at - 4, jfif.at + jfif.body.length) : new Uint8Array(),
    PROFILE_SEGMENT,
    jpeg.subarray(firstTable.at - 4),
  ]);
}

/** A file's size is close to a power of the quantiser's step, which falls in line with quality. */
function guessQuality(fits: Jpeg, tooLarge: Jpeg, maxBytes: number): number {
  const share =
    Math.log(maxBytes / fits.bytes.length) / Math.log(tooLarge.bytes.length / fits.bytes.length);
  const [coarse, fine] = [101 - fits.quality, 101 - tooLarge.quality];
  return Math.min(tooLarge.quality - 1, Math.floor(101 - coarse * (fine / coarse) ** share));
}

/** Encodes at the plan's quality, or as close under it as fits the budget, in at most four tries. */
export async function encodeJpeg(
  encoder: Encoder,
  { size, quality, budget }: { size: Size } & Pick<JpegPlan, 'quality' | 'budget'>,
): Promise<Jpeg> {
  const encodeAt = async (tried: number): Promise<Jpeg> => ({
    width: size.width,
    height: size.height,
    quality: tried,
    bytes: await tagAsSrgb(await encoder(tried)),
  });

  let tooLarge = await encodeAt(quality);
  if (!budget || tooLarge.bytes.length <= budget.maxBytes || quality <= budget.minQuality) {
    return tooLarge;
  }
  let best = await encodeAt(budget.minQuality);
  for (let guess = 0; guess < GUESSES && best.bytes.length <= budget.maxBytes; guess++) {
    const next = guessQuality(best, tooLarge, budget.maxBytes);
    if (next <= best.quality) break;
    const tried = await encodeAt(next);
    if (tried.bytes.length <= budget.maxBytes) best = tried;
    else tooLarge = tried;
  }
  return best;
}
