import * as v from 'valibot';
import { editSchema, type Edit } from '@/domain/edit';
import type { Db } from './db';
import { now } from './ids';
import type { Library } from './library';
import { fromJson, toJson } from './schema/json';
import { touchSlots } from './touch';

/** One step that a maker can undo, on any number of a batch's photos. */
export interface Change {
  /** Completes "Undo …", such as "exposure" or "auto-frame". */
  label: string;
  /** `update` gets the edit as stored at that moment, so quick changes never undo each other. */
  edits?: { candidateId: string; update: (edit: Edit) => Edit }[];
  selections?: { slotId: string; candidateId: string | null }[];
}

interface History {
  undo: Change[];
  redo: Change[];
}

const DEPTH = 100;
const histories = new WeakMap<Library, Map<string, History>>();

/** Each batch has its own history, kept while the app is open. */
function historyOf(library: Library, batchId: string): History {
  const byBatch = histories.get(library) ?? new Map<string, History>();
  const history = byBatch.get(batchId) ?? { undo: [], redo: [] };
  histories.set(library, byBatch.set(batchId, history));
  return history;
}

/** Applies a change and returns its inverse, or null if it changed nothing. */
async function apply(tx: Db, change: Change): Promise<Change | null> {
  const inverse: Required<Change> = { label: change.label, edits: [], selections: [] };
  const slotIds: string[] = [];

  for (const { candidateId, update } of change.edits ?? []) {
    const row = await tx
      .selectFrom('candidate')
      .select(['slotId', 'edit'])
      .where('id', '=', candidateId)
      .executeTakeFirst();
    if (!row) continue;
    const before = fromJson<Edit>(row.edit);
    const edit = toJson(v.parse(editSchema, update(before)));
    if (edit === row.edit) continue;
    await tx
      .updateTable('candidate')
      .set({ edit, updatedAt: now() })
      .where('id', '=', candidateId)
      .execute();
    inverse.edits.unshift({ candidateId, update: () => before });
    slotIds.push(row.slotId);
  }

  for (const { slotId, candidateId } of change.selections ?? []) {
    const slot = await tx
      .selectFrom('slot')
      .select('selectedId')
      .where('id', '=', slotId)
      .executeTakeFirst();
    if (!slot || slot.selectedId === candidateId) continue;
    // The photo may have been deleted since.
    const selectedId = tx
      .selectFrom('candidate')
      .select('id')
      .where('id', '=', candidateId)
      .where('slotId', '=', slotId);
    await tx.updateTable('slot').set({ selectedId }).where('id', '=', slotId).execute();
    inverse.selections.unshift({ slotId, candidateId: slot.selectedId });
    slotIds.push(slotId);
  }

  await touchSlots(tx, slotIds);
  return slotIds.length > 0 ? inverse : null;
}

/** Runs a step, and puts the history back as it was if the step does not commit. */
async function step(
  library: Library,
  batchId: string,
  work: (tx: Db, history: History) => Promise<void>,
): Promise<void> {
  const history = historyOf(library, batchId);
  let before: History | undefined;
  try {
    await library.write((tx) => {
      before = { undo: [...history.undo], redo: [...history.redo] };
      return work(tx, history);
    });
  } catch (error) {
    Object.assign(history, before);
    throw error;
  }
}

export function applyChanges(library: Library, batchId: string, change: Change): Promise<void> {
  return step(library, batchId, async (tx, history) => {
    const inverse = await apply(tx, change);
    if (inverse)
      Object.assign(history, { undo: [...history.undo, inverse].slice(-DEPTH), redo: [] });
  });
}

function travel(
  library: Library,
  batchId: string,
  from: keyof History,
  to: keyof History,
): Promise<void> {
  return step(library, batchId, async (tx, history) => {
    const change = history[from].pop();
    const inverse = change && (await apply(tx, change));
    if (inverse) history[to].push(inverse);
  });
}

export function undo(library: Library, batchId: string): Promise<void> {
  return travel(library, batchId, 'undo', 'redo');
}

export function redo(library: Library, batchId: string): Promise<void> {
  return travel(library, batchId, 'redo', 'undo');
}

/** The labels of the steps that undo and redo would take. */
export function nextSteps(library: Library, batchId: string): Record<keyof History, string | null> {
  const history = historyOf(library, batchId);
  return { undo: history.undo.at(-1)?.label ?? null, redo: history.redo.at(-1)?.label ?? null };
}
