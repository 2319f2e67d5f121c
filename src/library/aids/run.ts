import { isUnsure, type Unsure } from '@/domain/aids/shot';
import type { Edit } from '@/domain/edit';
import { UserError } from '@/domain/errors';
import { applyChanges } from '../changes';
import type { Library } from '../library';
import type { Candidate, Slot } from '../model';
import { photosOf, targetsOf, type AidScope, type Target } from './scope';
import { inLanes } from './shots';

export interface AidNote {
  /** Such as "Moon drops · Front". */
  name: string;
  reason: string;
}

export interface AidReport {
  batchId: string;
  /** How many photos the aid could serve, whether or not they needed it. */
  done: number;
  /** Whether there is now a step to undo. */
  changed: boolean;
  leftAlone: AidNote[];
  /** Photos that were changed, but could not be brought all the way. */
  partly: AidNote[];
}

export interface Mend {
  update: (edit: Edit) => Edit;
  shortfall?: string;
}

export function noteOn({ product, slot }: Target, reason: string): AidNote {
  return { name: `${product.name} · ${slot.name}`, reason };
}

/** A missing or unreadable photo is left alone, and does not stop the others. */
export async function orUnsure<T>(work: Promise<T>): Promise<T | Unsure> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof UserError) return { unsure: error.message };
    throw error;
  }
}

/** Mends every photo in scope as one step that can be undone. */
export async function runAid(
  library: Library,
  scope: AidScope,
  label: string,
  mend: (slot: Slot, candidate: Candidate) => Promise<Mend | Unsure>,
): Promise<AidReport> {
  const { batchId, targets } = await targetsOf(library, scope);
  const photos = targets.flatMap((target) =>
    photosOf(target).map((candidate) => ({ target, candidate })),
  );
  const results = await inLanes(library, photos, async (photo) => ({
    ...photo,
    result: await orUnsure(mend(photo.target.slot, photo.candidate)),
  }));

  const report: AidReport = { batchId, done: 0, changed: false, leftAlone: [], partly: [] };
  const edits = results.flatMap(({ target, candidate, result }) => {
    if (isUnsure(result)) {
      report.leftAlone.push(noteOn(target, result.unsure));
      return [];
    }
    report.done++;
    report.changed ||=
      JSON.stringify(result.update(candidate.edit)) !== JSON.stringify(candidate.edit);
    if (result.shortfall) report.partly.push(noteOn(target, result.shortfall));
    return [{ candidateId: candidate.id, update: result.update }];
  });
  await applyChanges(library, batchId, { label, edits });
  return report;
}
