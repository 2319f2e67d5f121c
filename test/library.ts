import type { ViewRatio } from '@/domain/ratio';
import { createBatch } from '@/library/batches';
import { addCandidates } from '@/library/candidates';
import { createCollection } from '@/library/collections';
import { newId } from '@/library/ids';
import type { Library } from '@/library/library';
import type { Batch } from '@/library/model';
import { openLibrary, type Host } from '@/library/open';
import { getBatch } from '@/library/queries';
import { createRecipe } from '@/library/recipes';
import { incomingBytes, nodeDatabase, nodeFiles } from './hosts';
import { makePhoto, type PhotoOptions } from './photos';
import { testRenderer } from './renderer';

/** A library on real SQLite and a real temporary folder. */
export function testLibrary(host: Partial<Host> = {}): Promise<Library> {
  return openLibrary({
    database: nodeDatabase(),
    files: nodeFiles(),
    renderer: testRenderer,
    ...host,
  });
}

interface Seed {
  products?: string[];
  views?: string[];
  ratio?: ViewRatio;
}

export async function seedBatch(library: Library, seed: Seed = {}): Promise<Batch> {
  const { products = ['Moon hoops'], views = ['Front'], ratio = '1:1' } = seed;
  const recipeId = await createRecipe(library, await createCollection(library, 'Spring'), {
    name: 'Earrings',
    lightingNotes: 'Window on the left.',
    views: views.map((name) => ({
      id: newId(),
      name,
      ratio,
      referenceId: null,
      guide: { type: 'none' },
    })),
  });
  const { id } = await createBatch(
    library,
    recipeId,
    products.map((name) => ({ name })),
  );
  return getBatch(library, id);
}

/** Adds a generated photo to a slot, selected unless told otherwise, and returns the candidate's id. */
export async function addPhoto(
  library: Library,
  slotId: string,
  { select = true, ...options }: PhotoOptions & { select?: boolean } = {},
): Promise<string> {
  const file = incomingBytes(await makePhoto(options), 'photo.jpg');
  const { ids, refused } = await addCandidates(library, 'library', [{ slotId, file, select }]);
  if (!ids[0]) throw new Error(refused[0]?.message);
  return ids[0];
}
