import type { Updateable } from 'kysely';
import type { SuggestionItem } from '@/contract/suggestions';
import { NO_LOOK } from '@/domain/edit';
import { messageOf, UserError } from '@/domain/errors';
import { planPicture } from '@/domain/render-plan';
import type { Adviser } from '@/platform/suggestions';
import { suggestionAccess } from './consent';
import type { Tables } from './db';
import { newId, now } from './ids';
import type { Library } from './library';
import { MissingPhotoError, openOriginal, pictureOf, type Picture } from './pictures';
import { getCandidate } from './queries';
import { fromJson, toJson } from './schema/json';

export const COPY_EDGE = 768;
const COPY_QUALITY = 70;

export const NO_REFERENCE = 'Suggestions compare a photo with its reference. This view has none.';

export interface Suggestion extends Omit<Tables['suggestion'], 'items'> {
  items: SuggestionItem[];
}

export async function latestSuggestion(
  { db }: Library,
  candidateId: string,
): Promise<Suggestion | null> {
  const row = await db
    .selectFrom('suggestion')
    .selectAll()
    .where('candidateId', '=', candidateId)
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? { ...row, items: fromJson<SuggestionItem[]>(row.items) } : null;
}

async function reducedCopy(library: Library, { photo, edit, crop }: Picture): Promise<Uint8Array> {
  const plan = { ...planPicture(photo, edit, crop, COPY_EDGE), quality: COPY_QUALITY };
  const [jpeg] = await library.hold([photo.path], async () =>
    library.renderer.render(await openOriginal(library, photo), [plan]),
  );
  if (!jpeg) throw new MissingPhotoError(photo);
  return jpeg.bytes;
}

/**
 * Stores a new suggestion and settles it as done or failed. While one is pending for the candidate,
 * asking again does nothing.
 */
export async function askForSuggestions(
  library: Library,
  adviser: Adviser,
  candidateId: string,
): Promise<void> {
  const checkAccess = async (): Promise<void> => {
    if ((await suggestionAccess(library, adviser)) === 'allowed') return;
    throw new UserError('AI suggestions are switched off.');
  };
  await checkAccess();
  const { slot, candidate } = await getCandidate(library, candidateId);
  if (!slot.reference) throw new UserError(NO_REFERENCE);

  const id = newId();
  const inserted = await library.write((tx) =>
    tx
      .insertInto('suggestion')
      .values({ id, candidateId, requestedAt: now(), status: 'pending', items: toJson([]) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
  if (!inserted) return;

  let outcome: Updateable<Tables['suggestion']>;
  try {
    // What the maker cropped away stays here. Adjustments would hide the light that is being judged.
    const shot = pictureOf(candidate.photo, slot.ratio, { ...candidate.edit, look: NO_LOOK });
    const [referenceCopy, candidateCopy] = await Promise.all([
      reducedCopy(library, pictureOf(slot.reference, 'free')),
      reducedCopy(library, shot),
    ]);
    // Consent may have been withdrawn while the copies were made.
    await checkAccess();
    const { items, model = null } = await adviser.service.suggest({
      reference: referenceCopy,
      candidate: candidateCopy,
      instruction: `This is the view called “${slot.name}”.`,
    });
    outcome = { status: 'done', items: toJson(items), model };
  } catch (error) {
    outcome = { status: 'failed', errorMessage: messageOf(error) };
  }
  await library.write((tx) =>
    tx.updateTable('suggestion').set(outcome).where('id', '=', id).execute(),
  );
}
