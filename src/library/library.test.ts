import { StorageFullError } from '@/domain/errors';
import { addPhoto, seedBatch, testLibrary } from '../../test/library';
import { applyChanges, redo, undo } from './changes';
import { deleteCollection } from './collections';
import { runExport } from './export/run';
import { getProduct } from './queries';
import { deleteRecipe } from './recipes';
import { deleteReference, listReferences, setSlotReference } from './references';
import { deleteCandidates } from './slots';

const OPTIONS = { maxEdge: 1200, sheet: true, notes: true };

async function shotProduct() {
  const library = await testLibrary();
  const batch = await seedBatch(library);
  const { id, slots } = batch.products[0];
  const candidateId = await addPhoto(library, slots[0].id);
  const stored = async () => (await library.files.list('')).map(({ path }) => path).sort();
  return { library, batch, candidateId, stored, product: () => getProduct(library, id) };
}

test('an edit returns an exported product to ready, and can be undone and redone', async () => {
  const { library, batch, candidateId, product } = await shotProduct();
  await runExport(library, [await product()], OPTIONS);
  expect((await product()).status).toBe('exported');
  const crop = { x: 0, y: 0, w: 0.5, h: 0.5 };
  await applyChanges(library, batch.id, {
    label: 'crop',
    edits: [{ candidateId, update: (edit) => ({ ...edit, crop }) }],
  });
  expect((await product()).status).toBe('ready');
  await undo(library, batch.id);
  expect((await product()).slots[0].selected.edit.crop).toBeNull();
  await redo(library, batch.id);
  expect((await product()).slots[0].selected.edit.crop).toEqual(crop);
});

test('an export that runs out of space or is cancelled leaves nothing behind', async () => {
  const { library, stored, product } = await shotProduct();
  const before = await stored();
  const write = library.files.write;
  library.files.write = (path, content) =>
    path.endsWith('.txt') ? Promise.reject(new StorageFullError()) : write(path, content);
  await expect(runExport(library, [await product()], OPTIONS)).rejects.toThrow(
    'Not enough storage',
  );
  const stop = new AbortController();
  const job = { signal: stop.signal, onProgress: () => stop.abort() };
  await expect(runExport(library, [await product()], OPTIONS, job)).rejects.toThrow('Cancelled');
  expect(await stored()).toEqual(before);
  expect((await product()).status).toBe('ready');
});

test('a file lives while anything uses it, and no longer', async () => {
  const { library, batch, candidateId, stored, product } = await shotProduct();
  const [slot] = (await product()).slots;
  await setSlotReference(library, slot.id, slot.selected.photo, 'batch');
  await deleteCandidates(library, [candidateId]);
  await deleteReference(library, (await listReferences(library, batch.collectionId))[0].id);
  expect((await product()).slots[0].state).toBe('empty');
  expect(await stored()).toContain(slot.selected.photo.path);
  await expect(deleteRecipe(library, batch.recipeId)).rejects.toThrow('used by 1 product');
  await addPhoto(library, slot.id);
  await runExport(library, [await product()], OPTIONS);
  await deleteCollection(library, batch.collectionId);
  expect(await stored()).toEqual([]);
});
