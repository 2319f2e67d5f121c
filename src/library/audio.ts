import { UserError } from '@/domain/errors';
import { clamp } from '@/domain/geometry';
import type { Take } from '@/platform/audio/types';
import type { Tables } from './db';
import { newId, now } from './ids';
import type { Library } from './library';
import { found } from './queries';
import { deleteFromCollection, touchCollection } from './touch';

export const MAX_AUDIO_SEC = 300;
/** Stopped sooner than this, a recorder may not have written a playable file. */
const MIN_AUDIO_SEC = 0.5;

export type AudioNote = Tables['audioNote'];

export interface AudioOwner {
  type: 'recipe' | 'product';
  id: string;
}

/** Oldest first. */
export function listAudioNotes({ db }: Library, owner: AudioOwner): Promise<AudioNote[]> {
  return db
    .selectFrom('audioNote')
    .selectAll()
    .where(`${owner.type}Id`, '=', owner.id)
    .orderBy('createdAt')
    .execute();
}

export function isTooShort({ file, durationSec }: Take): boolean {
  return file.size === 0 || durationSec < MIN_AUDIO_SEC;
}

/** The take's temporary file goes only once it is stored, so a failed save can be tried again. */
export async function addAudioNote(library: Library, owner: AudioOwner, take: Take): Promise<void> {
  if (isTooShort(take)) throw new UserError('That recording is too short to keep.');
  const { file, durationSec } = take;
  const id = newId();
  const path = library.pathFor('audio', id + file.name.slice(file.name.lastIndexOf('.')));

  await library.store(async (stage) => {
    await stage.write(path, file);
    await library.write(async (tx) => {
      const { collectionId } = found(
        await tx
          .selectFrom(owner.type)
          .select('collectionId')
          .where('id', '=', owner.id)
          .executeTakeFirst(),
        owner.type,
      );
      await tx
        .insertInto('audioNote')
        .values({
          id,
          collectionId,
          [`${owner.type}Id`]: owner.id,
          path,
          bytes: file.size,
          durationSec: clamp(Math.round(durationSec), 1, MAX_AUDIO_SEC),
          createdAt: now(),
        })
        .execute();
      await touchCollection(tx, collectionId);
    });
  });
  file.discard();
}

export async function deleteAudioNote(library: Library, id: string): Promise<void> {
  await library.write((tx) => deleteFromCollection(tx, 'audioNote', id));
}
