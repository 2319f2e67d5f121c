import { UnreadablePhotoError } from '@/domain/errors';
import type { PhotoFormat } from '@/domain/photo-format';
import { textAt, viewOf } from './bytes';

const RAW = 'RAW and TIFF files are not supported. Save it as a JPEG first.';
const VIDEO = 'It is a video or a recording, not a photo.';
const OTHER = 'It is not a JPEG, HEIC, PNG, WebP or AVIF photo.';

const PHOTOS: [RegExp, PhotoFormat][] = [
  [/^\xff\xd8\xff/, 'jpeg'],
  [/^\x89PNG\r\n/, 'png'],
  [/^RIFF[^]{4}WEBP/, 'webp'],
];

const LOOK_ALIKES: [RegExp, string][] = [
  [/^(II[*RU]|MM.\*|MMOR|FUJIFILM|FOVb|[^]{4}ftypcrx )/, RAW],
  [/^([^]{4}(ftyp|moov|mdat|wide)|.\x45\xdf\xa3|RIFF[^]{4}AVI )/, VIDEO],
  [/^(\xef\xbb\xbf)?\s*<(!doctype html|html|head|body|!--)/i, 'It is a web page, not a photo.'],
];

/** HEIF, AVIF, MP4 and Canon's RAW share a container, and differ in the brands that it lists. */
function brandedFormat(start: Uint8Array): PhotoFormat | undefined {
  if (textAt(start, 4, 4) !== 'ftyp') return undefined;
  const brands: string[] = textAt(start, 8, viewOf(start).getUint32(0) - 8).match(/[^]{4}/g) ?? [];
  if (brands.includes('avif')) return 'avif';
  return brands.some((brand) => /^(hei[cxms]|mif1)$/.test(brand)) ? 'heic' : undefined;
}

/** Names the format from the file's first bytes, or says what the file is instead. */
export function sniffFormat(start: Uint8Array): PhotoFormat {
  const text = textAt(start, 0, start.length);
  const format = PHOTOS.find(([magic]) => magic.test(text))?.[1] ?? brandedFormat(start);
  if (format) return format;
  throw new UnreadablePhotoError(LOOK_ALIKES.find(([magic]) => magic.test(text))?.[1] ?? OTHER);
}
