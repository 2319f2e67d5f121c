import { Zip, ZipPassThrough } from 'fflate';
import { stopIfCancelled, UserError } from '@/domain/errors';
import { distinctParts } from '@/domain/file-names';
import type { LocalFile } from '@/platform/files/types';
import type { Tables } from './db';
import type { IngestOptions } from './ingest';
import type { Library } from './library';
import { found, groupBy } from './queries';

export type DeliveryFile = Tables['deliveryFile'];
export type Delivery = Tables['delivery'] & { productName: string; files: DeliveryFile[] };

/** One delivery by its id, or all that were exported together by their run's. */
export function getDeliveries(
  library: Library,
  by: 'id' | 'runId',
  id: string,
): Promise<Delivery[]> {
  return library.read(async (db) => {
    const deliveries = db.selectFrom('delivery').where(`delivery.${by}`, '=', id);
    const files = await db
      .selectFrom('deliveryFile')
      .selectAll()
      .where('deliveryId', 'in', deliveries.select('delivery.id'))
      .orderBy('position')
      .execute();
    const rows = await deliveries
      .innerJoin('product', 'product.id', 'productId')
      .selectAll('delivery')
      .select('product.name as productName')
      .orderBy('delivery.createdAt')
      .execute();
    found(rows[0], 'export');
    const byDelivery = groupBy(files, (file) => file.deliveryId);
    return rows.map((row) => ({ ...row, files: byDelivery.get(row.id) ?? [] }));
  });
}

/** Newest first. */
export async function listDeliveryIds({ db }: Library, collectionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('delivery')
    .select('id')
    .where('collectionId', '=', collectionId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ id }) => id);
}

export async function deleteDeliveries(library: Library, ids: string[]): Promise<void> {
  await library.write((tx) => tx.deleteFrom('delivery').where('id', 'in', ids).execute());
}

export async function openDelivered(
  library: Library,
  { path, name }: DeliveryFile,
): Promise<LocalFile> {
  const file = await library.files.open(path);
  if (!file)
    throw new UserError(`“${name}” is missing from this device. Export the product again.`);
  return { ...file, name };
}

/** A ZIP with a folder per product, one file in memory at a time. JPEGs gain nothing from deflating. */
export async function* zipOf(
  library: Library,
  deliveries: Delivery[],
  { signal, onProgress }: IngestOptions = {},
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const folders = distinctParts(deliveries.map(({ productName }) => productName));
  const entries = deliveries.flatMap(({ files }, index) =>
    files.map((file) => ({ file, folder: folders[index] })),
  );
  for (const [index, { file, folder }] of entries.entries()) {
    stopIfCancelled(signal);
    const source = await openDelivered(library, file);
    const entry = new ZipPassThrough(`${folder}/${file.name}`);
    zip.add(entry);
    entry.push(await source.read(0, source.size), true);
    yield* chunks.splice(0);
    onProgress?.(index + 1, entries.length);
  }
  zip.end();
  yield* chunks;
}
