import { accept, nameSchema } from '@/domain/text';
import type { Tables } from './db';
import { newId, now } from './ids';
import type { Library } from './library';
import { found } from './queries';

export type Collection = Tables['collection'];

export interface CollectionSummary extends Collection {
  productCount: number;
  /** Its newest products, whose photos stand for it. */
  coverProductIds: string[];
}

const COVERS = 3;

export async function createCollection(library: Library, name: string): Promise<string> {
  const createdAt = now();
  const row = { id: newId(), name: accept(nameSchema, name), createdAt, updatedAt: createdAt };
  await library.write((tx) => tx.insertInto('collection').values(row).execute());
  return row.id;
}

export async function renameCollection(library: Library, id: string, name: string): Promise<void> {
  const change = { name: accept(nameSchema, name), updatedAt: now() };
  await library.write((tx) =>
    tx.updateTable('collection').set(change).where('id', '=', id).execute(),
  );
}

export async function deleteCollection(library: Library, id: string): Promise<void> {
  await library.write((tx) => tx.deleteFrom('collection').where('id', '=', id).execute());
}

export async function getCollection({ db }: Library, id: string): Promise<Collection> {
  const row = await db.selectFrom('collection').selectAll().where('id', '=', id).executeTakeFirst();
  return found(row, 'collection');
}

/** Last edited first. */
export async function listCollections({ db }: Library): Promise<CollectionSummary[]> {
  const rows = await db
    .selectFrom('collection')
    .selectAll()
    .select((eb) => {
      const products = eb.selectFrom('product').whereRef('collectionId', '=', 'collection.id');
      const covers = products
        .select('product.id')
        .where((inner) =>
          inner.exists(
            inner
              .selectFrom('slot')
              .select('slot.id')
              .whereRef('productId', '=', 'product.id')
              .where('selectedId', 'is not', null),
          ),
        )
        .orderBy('product.createdAt', 'desc')
        .limit(COVERS);
      return [
        products.select(({ fn }) => fn.countAll<number>().as('n')).as('productCount'),
        eb
          .selectFrom(covers.as('cover'))
          .select(({ fn }) => fn<string | null>('group_concat', ['cover.id']).as('ids'))
          .as('covers'),
      ];
    })
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(({ covers, productCount, ...collection }) => ({
    ...collection,
    productCount: productCount ?? 0,
    coverProductIds: covers?.split(',') ?? [],
  }));
}
