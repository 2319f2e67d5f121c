import type { Updateable } from 'kysely';
import { accept, nameSchema } from '@/domain/text';
import type { Tables } from './db';
import type { Library } from './library';
import { deleteFromCollection, touchProducts } from './touch';

/** Changes a product's own columns. Callers validate the values. */
export async function updateProduct(
  library: Library,
  id: string,
  change: Updateable<Tables['product']>,
): Promise<void> {
  await library.write(async (tx) => {
    await tx.updateTable('product').set(change).where('id', '=', id).execute();
    await touchProducts(tx, [id]);
  });
}

export async function renameProduct(library: Library, id: string, name: string): Promise<void> {
  await updateProduct(library, id, { name: accept(nameSchema, name) });
}

export async function deleteProduct(library: Library, id: string): Promise<void> {
  await library.write((tx) => deleteFromCollection(tx, 'product', id));
}
