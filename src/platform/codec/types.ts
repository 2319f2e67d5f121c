import type { Size } from '@/domain/geometry';
import type { Box, Pixels } from '@/domain/pixels';

/** A decoded photo, on white. Its pixels stay with the decoder until a part is asked for. */
export interface Bitmap extends Size {
  /** Its pixels for each of the file's. The last row and column may be only partly covered. */
  scale: number;
  /** The result is good until the next read. */
  read(box: Box): Promise<Pixels>;
  close(): void;
}

/** Decoders hold four bytes a pixel, so a JPEG larger than this is never decoded at full size. */
export const MAX_DECODED_PIXELS = 65_000_000;
