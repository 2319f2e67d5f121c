import type { Rect, Size } from '@/domain/geometry';
import type { PhotoHeader } from '@/domain/photo-format';
import type { Pixels } from '@/domain/pixels';
import type { JpegPlan } from '@/domain/render-plan';
import type { LocalFile } from '@/platform/files/types';

/** An upright JPEG in sRGB, tagged so, on white, with no EXIF data. */
export interface Jpeg extends Size {
  bytes: Uint8Array;
  quality: number;
}

/** A region of the upright original, in fractions, to be read at the given size. */
export interface Sample {
  region: Rect;
  size: Size;
}

export interface RenderOptions {
  signal?: AbortSignal;
  /** Lets work that the maker waits for go first. */
  background?: boolean;
}

export type SheetCell = { label: string; jpeg: Uint8Array } | { label: string; skipReason: string };

/** Turns originals into pictures. A file that cannot be read is an `UnreadablePhotoError`. */
export interface Renderer {
  /** How many photos are worth working on at once. */
  readonly lanes: number;
  /** Reads the header, and refuses a file that is no photo, cut short or past the limits. */
  probe(file: LocalFile): Promise<PhotoHeader>;
  /** Renders every plan from one decode. */
  render(file: LocalFile, plans: JpegPlan[], options?: RenderOptions): Promise<Jpeg[]>;
  /** Reads unedited pixels for every sample from one decode. */
  sample(file: LocalFile, samples: Sample[], options?: RenderOptions): Promise<Pixels[]>;
  contactSheet(title: string, cells: SheetCell[]): Promise<Jpeg>;
}
