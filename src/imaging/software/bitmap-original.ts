import type { Bitmap } from '@/platform/codec/types';
import { storedSample } from '../header/orientation';
import type { FullHeader } from '../header/read-header';
import type { Original } from '../original';
import { convertColours } from './convert';
import { place } from './place';
import { resize } from './resize';

/** Converts and turns after resizing, when there are fewest pixels. */
export function bitmapOriginal(bitmap: Bitmap, header: FullHeader): Original {
  return {
    async read(sample) {
      const { box, size, upright } = storedSample(header, sample, bitmap.scale);
      const pixels = await resize(bitmap, box, size);
      if (header.colours) convertColours(pixels, header.colours);
      return place(pixels, upright, sample.size);
    },
    close: () => bitmap.close(),
  };
}
