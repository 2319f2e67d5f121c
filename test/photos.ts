import sharp, { type Sharp } from 'sharp';
import type { Rect, Size } from '@/domain/geometry';

export interface PhotoOptions extends Partial<Size> {
  /** The beads' colour, as CSS. */
  colour?: string;
  /** As CSS; `'none'` is transparent. */
  backdrop?: string;
  /** The earrings' box in fractions of the upright picture. */
  subject?: Rect;
  format?: 'jpeg' | 'png' | 'webp' | 'avif';
  /** The EXIF orientation that the pixels are stored for. The size stays the upright one. */
  orientation?: number;
  /** Written as the wall-clock time of this machine's zone, as a camera does. */
  takenAt?: number;
  /** Adds a GPS position. */
  located?: boolean;
  /** Stores the same colours in Display P3 or CMYK, with that profile. */
  profile?: 'p3' | 'cmyk';
  /** The standard deviation of sensor noise, in 8-bit levels. It differs on every call. */
  noise?: number;
  /** Gaussian blur in pixels. */
  blur?: number;
  progressive?: boolean;
}

export const SUBJECT: Rect = { x: 0.3, y: 0.25, w: 0.4, h: 0.5 };

/** Two drop earrings on wire hooks. Only the left has a dark stone, so a turn or flip shows. */
function scene({ width, height }: Size, options: PhotoOptions): Buffer {
  const { colour = '#b5533c', backdrop = '#e6e2dc', subject = SUBJECT } = options;
  const earring = (x: number): string =>
    `<path d="M${x - 9} 20C${x - 14} -5 ${x + 4} -5 ${x} 22V60" fill="none" stroke="#8a6d2f" stroke-width="1.4"/>
     <circle cx="${x}" cy="40" r="5" fill="#c9a54e"/>
     <ellipse cx="${x}" cy="76" rx="19" ry="24" fill="${colour}"/>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="${backdrop}"/>
      <g transform="translate(${subject.x * width} ${subject.y * height})
                    scale(${(subject.w * width) / 100} ${(subject.h * height) / 100})">
        ${earring(19)}${earring(81)}<circle cx="19" cy="76" r="7" fill="#22303c"/>
      </g>
    </svg>`,
  );
}

/** Undoes an EXIF orientation. sharp mirrors before it rotates. */
function stored(image: Sharp, orientation: number): Sharp {
  const degrees = [0, 0, 0, 180, 180, 270, 270, 90, 90][orientation];
  return image.flop([2, 4, 5, 7].includes(orientation)).rotate(degrees);
}

function exifOf({ takenAt, located }: PhotoOptions): Record<string, Record<string, string>> {
  const exif: Record<string, Record<string, string>> = {};
  if (takenAt !== undefined) {
    const wall = new Date(takenAt - new Date(takenAt).getTimezoneOffset() * 60_000).toISOString();
    exif.IFD2 = {
      DateTimeOriginal: `${wall.slice(0, 10).replaceAll('-', ':')} ${wall.slice(11, 19)}`,
      SubSecTimeOriginal: wall.slice(20, 23),
    };
  }
  if (located) {
    exif.IFD3 = {
      GPSLatitudeRef: 'N',
      GPSLatitude: '51/1 30/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '0/1 7/1 0/1',
    };
  }
  return exif;
}

/** The bytes of a generated photo of a pair of earrings: a 300×400 JPEG unless told otherwise. */
export async function makePhoto(options: PhotoOptions = {}): Promise<Uint8Array<ArrayBuffer>> {
  const { width = 300, height = 400, format = 'jpeg', orientation = 1, noise, blur } = options;
  let drawn = sharp(scene({ width, height }, options), { limitInputPixels: false });
  if (blur) drawn = drawn.blur(blur);
  if (noise) {
    const gaussian = { type: 'gaussian', mean: 128, sigma: noise } as const;
    const create = { width, height, channels: 3, background: 'grey', noise: gaussian } as const;
    drawn = drawn.composite([{ input: { create }, blend: 'hard-light' }]);
  }
  const { data, info } = await drawn.raw().toBuffer({ resolveWithObject: true });

  let image = stored(sharp(data, { raw: info, limitInputPixels: false }), orientation);
  if (options.backdrop !== 'none') image = image.removeAlpha();
  if (orientation !== 1) image = image.withMetadata({ orientation });
  if (options.profile) image = image.withIccProfile(options.profile);
  const exif = exifOf(options);
  if (Object.keys(exif).length > 0) image = image.withExif(exif);
  const encoding = { quality: 92, progressive: options.progressive };
  return new Uint8Array(await image.toFormat(format, format === 'png' ? {} : encoding).toBuffer());
}
