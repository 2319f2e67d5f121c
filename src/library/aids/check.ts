import type { Finding } from '@/domain/aids/finding';
import { isUnsure } from '@/domain/aids/shot';
import { checkShot } from '@/domain/aids/shot-check';
import type { Library } from '../library';
import type { Candidate, Slot } from '../model';
import { getCandidate } from '../queries';
import { orUnsure } from './run';
import { targetsOf } from './scope';
import { inLanes, shotOf, standardOf } from './shots';

export interface ShotVerdict {
  findings: Finding[];
  hasReference: boolean;
  /** False when the product could not be found, so that its size and place went unchecked. */
  located: boolean;
}

async function judge(library: Library, slot: Slot, candidate: Candidate): Promise<ShotVerdict> {
  const shot = await shotOf(library, slot, candidate);
  const standard = await standardOf(library, slot);
  return {
    findings: checkShot(shot, standard),
    hasReference: standard.reference !== null,
    located: shot.measures.subject !== null,
  };
}

export async function checkCandidate(library: Library, id: string): Promise<ShotVerdict> {
  const { slot, candidate } = await getCandidate(library, id);
  return judge(library, slot, candidate);
}

/** The gravest finding on each selected photo that has one, by slot id. */
export async function findOutliers(
  library: Library,
  batchId: string,
): Promise<Record<string, string>> {
  const { targets } = await targetsOf(library, { batchId });
  const flags = await inLanes(library, targets, async ({ slot }): Promise<[string, string][]> => {
    const verdict = slot.selected && (await orUnsure(judge(library, slot, slot.selected)));
    const finding = verdict && !isUnsure(verdict) && verdict.findings[0];
    return finding ? [[slot.id, finding.short]] : [];
  });
  return Object.fromEntries(flags.flat());
}
