import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { stopIfCancelled } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { SheetCell } from '@/imaging/types';
import type { Db, Tables } from '../db';
import type { DeliveryFile } from '../deliveries';
import { newId, now } from '../ids';
import type { IngestOptions } from '../ingest';
import type { Library, Stage } from '../library';
import type { Product } from '../model';
import { openOriginal } from '../pictures';
import { found } from '../queries';
import { recipeNotesOf } from '../recipes';
import { toJson } from '../schema/json';
import type { ExportOptions } from './options';
import { notesFor, planExport, type PlannedProduct } from './plan';

interface Run {
  library: Library;
  stage: Stage;
  options: ExportOptions;
  /** Runs a step when a lane is free, unless the export has stopped. */
  inLane<T>(step: () => Promise<T>): Promise<T>;
}

/** Like `Promise.all`, but no write is still under way when it fails. */
async function allFinished<T>(work: Promise<T>[]): Promise<T[]> {
  await Promise.allSettled(work);
  return Promise.all(work);
}

async function writeProduct(
  run: Run,
  planned: PlannedProduct,
  deliveryId: string,
): Promise<DeliveryFile[]> {
  const { library, stage, options } = run;
  const { product, stem, images } = planned;
  const row = (kind: DeliveryFile['kind'], name: string, position: number): DeliveryFile => {
    const id = newId();
    const path = library.pathFor('deliveries', `${id}.${kind === 'notes' ? 'txt' : 'jpg'}`);
    return {
      id,
      deliveryId,
      position,
      kind,
      name,
      path,
      bytes: 0,
      width: null,
      height: null,
      limitedBySource: 0,
    };
  };
  const save = async (
    file: DeliveryFile,
    bytes: Uint8Array,
    size?: Size,
  ): Promise<DeliveryFile> => {
    await stage.write(file.path, bytes);
    return {
      ...file,
      bytes: bytes.length,
      width: size?.width ?? null,
      height: size?.height ?? null,
    };
  };

  const files = await allFinished(
    images.map(({ name, picture, plan, limitedBySource }, position) =>
      run.inLane(async () => {
        const [jpeg] = await library.renderer.render(await openOriginal(library, picture.photo), [
          plan,
        ]);
        const file: DeliveryFile = {
          ...row('image', name, position),
          limitedBySource: limitedBySource ? 1 : 0,
        };
        return save(file, found(jpeg, 'photo').bytes, plan.size);
      }),
    ),
  );
  if (options.sheet) {
    await run.inLane(async () => {
      const sheet = await library.renderer.contactSheet(
        product.name,
        await sheetCells(library, planned, files),
      );
      files.push(
        await save(row('sheet', `${stem}-contact-sheet.jpg`, files.length), sheet.bytes, sheet),
      );
    });
  }
  if (options.notes) {
    const recipe = await recipeNotesOf(library, product.batchId);
    files.push(
      await save(
        row('notes', `${stem}-notes.txt`, files.length),
        strToU8(notesFor(planned, recipe)),
      ),
    );
  }
  return files;
}

async function sheetCells(
  library: Library,
  { product, images }: PlannedProduct,
  files: DeliveryFile[],
): Promise<SheetCell[]> {
  const cells: SheetCell[] = [];
  for (const slot of product.listingOrder.flatMap((id) =>
    product.slots.filter((each) => each.id === id),
  )) {
    const path = files[images.findIndex(({ slotId }) => slotId === slot.id)]?.path;
    const file = path === undefined ? null : await library.files.open(path);
    if (file) cells.push({ label: slot.name, jpeg: await file.read(0, file.size) });
    else if (slot.skipReason !== null)
      cells.push({ label: slot.name, skipReason: slot.skipReason });
  }
  return cells;
}

async function commit(
  tx: Db,
  product: Product,
  delivery: Tables['delivery'],
  files: DeliveryFile[],
): Promise<void> {
  const marked = await tx
    .updateTable('product')
    .set({ exportedRevision: product.revision })
    .where('id', '=', product.id)
    .returning('id')
    .execute();
  found(marked[0], 'product');
  await tx.insertInto('delivery').values(delivery).execute();
  await tx.insertInto('deliveryFile').values(files).execute();
}

/** Exports products together, wholly or not at all, and returns the run's id. */
export function runExport(
  library: Library,
  products: readonly Product[],
  options: ExportOptions,
  { signal, onProgress }: IngestOptions = {},
): Promise<string> {
  const plans = planExport(products, options.maxEdge);
  const originals = plans.flatMap(({ images }) => images.map(({ picture }) => picture.photo.path));
  const total = originals.length + (options.sheet ? plans.length : 0);
  const limit = pLimit(library.renderer.lanes + 1);
  const failures: unknown[] = [];
  let done = 0;
  const inLane = <T>(step: () => Promise<T>): Promise<T> =>
    limit(async () => {
      stopIfCancelled(signal);
      if (failures.length > 0) throw failures[0];
      const result = await step().catch((error: unknown) => {
        failures.push(error);
        throw error;
      });
      onProgress?.(++done, total);
      return result;
    });

  return library.hold(originals, () =>
    library.store(async (stage) => {
      const runId = newId();
      const written = await allFinished(
        plans.map(async (planned) => {
          const id = newId();
          return {
            id,
            product: planned.product,
            files: await writeProduct({ library, stage, options, inLane }, planned, id),
          };
        }),
      );
      stopIfCancelled(signal);
      await library.write(async (tx) => {
        for (const { id, product, files } of written) {
          const totalBytes = files.reduce((sum, file) => sum + file.bytes, 0);
          const owner = { productId: product.id, collectionId: product.collectionId };
          await commit(
            tx,
            product,
            {
              id,
              runId,
              ...owner,
              status: 'done',
              options: toJson(options),
              totalBytes,
              createdAt: now(),
            },
            files,
          );
        }
      });
      return runId;
    }),
  );
}
