import type { Size } from './geometry';

export const PHOTO_EXTENSIONS = {
  jpeg: 'jpg',
  png: 'png',
  webp: 'webp',
  heic: 'heic',
  avif: 'avif',
} as const;

export type PhotoFormat = keyof typeof PHOTO_EXTENSIONS;

/** What a photo's header says. The size is the upright one. */
export interface PhotoHeader extends Size {
  format: PhotoFormat;
  /** When the shutter fired, in milliseconds since 1970, if the file says. */
  takenAt: number | null;
}

export const MAX_PHOTO_BYTES = 150_000_000;

/** Only JPEG can be decoded at a fraction of its size, so only JPEG may be larger. */
export function maxMegapixels(format: PhotoFormat): number {
  return format === 'jpeg' ? 210 : 64;
}
