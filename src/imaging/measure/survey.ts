import type { Size } from '@/domain/geometry';
import type { Measures } from '@/domain/measures';
import type { Pixels } from '@/domain/pixels';
import { chooseSubject } from '@/domain/subject';
import { readBackdrop } from './backdrop';
import { CELL, readCells, type Cells } from './cells';
import { weighEvidence, type Evidence } from './evidence';
import { findParts, type FoundPart } from './parts';
import { markStandingOut } from './standing-out';
import { fitSurface } from './surface';

/** Enough to show a hook on a product that spans a fifth of the photo. */
const OVERVIEW_PIXELS = 135_000;

/** What a small copy of the whole photo shows. */
export interface Survey extends Pick<Measures, 'subject' | 'reach' | 'backdrop'> {
  parts: FoundPart[];
  cells: Cells;
  evidence: Evidence;
}

/** The size at which to read a photo for `survey`: whole cells, in about the photo's shape. */
export function overviewSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(OVERVIEW_PIXELS / (width * height)));
  const fit = (pixels: number): number => CELL * Math.max(8, Math.floor((pixels * scale) / CELL));
  return { width: fit(width), height: fit(height) };
}

/** Finds the product and reads the backdrop. The cost is in proportion to the pixels. */
export function survey(overview: Pixels): Survey {
  const cells = readCells(overview);
  const surface = fitSurface(cells);
  const evidence = weighEvidence(cells, surface);
  const marks = markStandingOut(cells, surface, evidence);
  const parts = findParts(marks, cells, surface, evidence);
  const backdrop = readBackdrop(cells, surface, evidence, marks);
  const chosen = chooseSubject({ parts, plain: backdrop.plain }, overview);
  return { ...chosen, backdrop, parts, cells, evidence };
}
