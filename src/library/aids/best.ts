import { sharpest } from '@/domain/aids/best-frame';
import { isUnsure } from '@/domain/aids/shot';
import { applyChanges } from '../changes';
import type { Library } from '../library';
import { measuresOf } from '../measurements';
import type { Candidate, Slot } from '../model';
import { noteOn, orUnsure, type AidReport } from './run';
import { targetsOf, type AidScope } from './scope';
import { inLanes } from './shots';

/** A slot's sharpest photo, its only one, or null when none can be judged. */
export async function bestCandidate(library: Library, slot: Slot): Promise<Candidate | null> {
  if (slot.candidates.length < 2) return slot.candidates[0] ?? null;
  const frames = [];
  for (const candidate of slot.candidates) {
    const measures = await orUnsure(measuresOf(library, candidate.photo));
    if (!isUnsure(measures)) frames.push({ candidate, source: candidate.photo, measures });
  }
  return sharpest(frames)?.candidate ?? null;
}

export async function selectBestFrames(library: Library, scope: AidScope): Promise<AidReport> {
  const { batchId, targets } = await targetsOf(library, scope);
  const ranked = await inLanes(library, targets, async (target) => ({
    target,
    best: await bestCandidate(library, target.slot),
  }));
  const selections = ranked.flatMap(({ target, best }) =>
    best ? [{ slotId: target.slot.id, candidateId: best.id }] : [],
  );
  await applyChanges(library, batchId, { label: 'best frames', selections });
  return {
    batchId,
    done: selections.length,
    changed: ranked.some(({ target, best }) => best && best.id !== target.slot.selectedId),
    leftAlone: ranked
      .filter(({ best }) => !best)
      .map(({ target }) => noteOn(target, 'No photo has an edge clear enough to judge')),
    partly: [],
  };
}
