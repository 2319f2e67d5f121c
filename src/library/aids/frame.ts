import { autoFrame } from '@/domain/aids/auto-frame';
import { isUnsure } from '@/domain/aids/shot';
import type { Point } from '@/domain/geometry';
import type { Library } from '../library';
import { toJson } from '../schema/json';
import { runAid, type AidReport } from './run';
import type { AidScope } from './scope';
import { shotOf, standardOf } from './shots';

export function autoFramePhotos(library: Library, scope: AidScope): Promise<AidReport> {
  return runAid(library, scope, 'auto-frame', async (slot, candidate) => {
    const framing = autoFrame(
      await shotOf(library, slot, candidate),
      await standardOf(library, slot),
    );
    if (isUnsure(framing)) return framing;
    return {
      update: (edit) => ({ ...edit, crop: framing.crop }),
      shortfall: framing.exact
        ? undefined
        : 'Too little room around the product to place it exactly',
    };
  });
}

/** Records where the product is, in fractions of the source. Null forgets it. */
export async function pointOutProduct(
  library: Library,
  candidateId: string,
  point: Point | null,
): Promise<void> {
  await library.write((tx) =>
    tx
      .updateTable('candidate')
      .set({ hint: toJson(point) })
      .where('id', '=', candidateId)
      .execute(),
  );
}
