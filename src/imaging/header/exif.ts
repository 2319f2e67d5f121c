import ExifReader from 'exifreader';

export interface ExifFacts {
  /** 1 to 8. */
  orientation: number;
  takenAt: number | null;
}

const NOTHING: ExifFacts = { orientation: 1, takenAt: null };
const WANTED = ['Orientation', 'DateTimeOriginal', 'SubSecTimeOriginal', 'OffsetTimeOriginal'];

/** Without an offset the camera's clock is taken to be in this device's zone. */
function parseTime(date = '', fraction = '', offset = ''): number | null {
  const [, year, month, day, time] = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(date) ?? [];
  const milliseconds = (/^\d+/.exec(fraction)?.[0] ?? '').padEnd(3, '0').slice(0, 3);
  const zone = /^[+-]\d\d:\d\d$/.test(offset) ? offset : '';
  const parsed = year ? Date.parse(`${year}-${month}-${day}T${time}.${milliseconds}${zone}`) : NaN;
  return Number.isNaN(parsed) ? null : parsed;
}

/** Broken EXIF data is common, and no reason to refuse a photo. */
export function readExif(tiff: Uint8Array | undefined): ExifFacts {
  if (!tiff) return NOTHING;
  try {
    const { exif } = ExifReader.load(tiff.slice().buffer, {
      expanded: true,
      includeTags: { exif: WANTED },
    });
    const orientation = Number(exif?.Orientation?.value);
    return {
      orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
      takenAt: parseTime(
        exif?.DateTimeOriginal?.description,
        exif?.SubSecTimeOriginal?.description,
        exif?.OffsetTimeOriginal?.description,
      ),
    };
  } catch {
    return NOTHING;
  }
}
