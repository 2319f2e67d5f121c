import type { Updateable } from 'kysely';
import { accept, skipReasonSchema } from '@/domain/text';
import type { Db, Tables } from './db';
import { inChunks } from './file-keeper';
import type { Library } from './library';
import { found } from './queries';
import { touchSlots } from './touch';

export async function updateSlots(
  tx: Db,
  ids: readonly string[],
  change: Updateable<Tables['slot']>,
): Promise<void> {
  await tx.updateTable('slot').set(change).where('id', 'in', ids).execute();
  await touchSlots(tx, ids);
}

/** Selecting a photo for a skipped view ends the skip. */
export async function selectCandidate(library: Library, candidateId: string): Promise<void> {
  await library.write(async (tx) => {
    const candidate = await tx
      .selectFrom('candidate')
      .select('slotId')
      .where('id', '=', candidateId)
      .executeTakeFirst();
    const { slotId } = found(candidate, 'photo');
    await updateSlots(tx, [slotId], { selectedId: candidateId, skipReason: null });
  });
}

/** The slot keeps its photos and its selection, which `unskipSlot` brings back. */
export async function skipSlot(library: Library, id: string, reason: string): Promise<void> {
  const skipReason = accept(skipReasonSchema, reason);
  await library.write((tx) => updateSlots(tx, [id], { skipReason }));
}

export async function unskipSlot(library: Library, id: string): Promise<void> {
  await library.write((tx) => updateSlots(tx, [id], { skipReason: null }));
}

/** Only losing its selected photo changes a listing, so clearing spares leaves a product exported. */
export async function deleteCandidates(library: Library, ids: readonly string[]): Promise<void> {
  await library.write(async (tx) => {
    for (const chunk of inChunks(ids)) {
      const losers = await tx
        .selectFrom('slot')
        .select('id')
        .where('selectedId', 'in', chunk)
        .execute();
      await tx.deleteFrom('candidate').where('id', 'in', chunk).execute();
      await touchSlots(
        tx,
        losers.map((slot) => slot.id),
      );
    }
  });
}
