import { isUnsure, type Unsure } from '@/domain/aids/shot';
import { followNeutral, matchBackdrop, neutralise, type Balance } from '@/domain/aids/true-colour';
import { UserError } from '@/domain/errors';
import type { Point } from '@/domain/geometry';
import { colourAround } from '@/imaging/measure/measure-photo';
import type { Library } from '../library';
import { measuresOf } from '../measurements';
import { openOriginal } from '../pictures';
import { getCandidate } from '../queries';
import { runAid, type AidReport, type Mend } from './run';
import type { AidExtent, AidScope } from './scope';

function toMend(result: Balance | Unsure): Mend | Unsure {
  if (isUnsure(result)) return result;
  return { update: (edit) => ({ ...edit, look: { ...edit.look, balance: result.balance } }) };
}

export function matchReference(library: Library, scope: AidScope): Promise<AidReport> {
  return runAid(library, scope, 'colour match', async ({ reference }, { photo }) => {
    if (!reference) return { unsure: 'This view has no reference' };
    const own = await measuresOf(library, photo);
    const wanted = await measuresOf(library, reference);
    return toMend(matchBackdrop(own.backdrop, wanted.backdrop));
  });
}

/** Turns a point of one photo grey. Others in scope follow it by their backdrops. */
export async function pickNeutral(
  library: Library,
  scope: { candidateId: string; extent: AidExtent },
  point: Point,
): Promise<AidReport> {
  const { photo, edit } = (await getCandidate(library, scope.candidateId)).candidate;
  const colour = await library.hold([photo.path], async () =>
    colourAround(library.renderer, await openOriginal(library, photo), photo, point),
  );
  const picked = neutralise(colour, edit.look.balance);
  if (isUnsure(picked)) throw new UserError(`${picked.unsure}.`);

  return runAid(library, scope, 'neutral pick', async (_, candidate) => {
    if (candidate.id === scope.candidateId) return toMend(picked);
    const { backdrop } = await measuresOf(library, photo);
    const own = await measuresOf(library, candidate.photo);
    return toMend(
      followNeutral(own.backdrop, candidate.edit.look.balance, { ...picked, backdrop }),
    );
  });
}
