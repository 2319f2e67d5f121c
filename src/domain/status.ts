import { count } from './text';

export type SlotState = 'empty' | 'candidates' | 'selected' | 'skipped';

export const PRODUCT_STATUSES = ['draft', 'shooting', 'ready', 'exported'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

export const STATUS_LABELS: Record<ProductStatus, string> = {
  draft: 'Draft',
  shooting: 'Shooting',
  ready: 'Ready',
  exported: 'Exported',
};

export interface SlotFacts {
  skipReason: string | null;
  /** Kept while the slot is skipped, so that undoing the skip brings it back. */
  selectedId: string | null;
  candidates: readonly unknown[];
}

export function slotState(slot: SlotFacts): SlotState {
  if (slot.skipReason !== null) return 'skipped';
  if (slot.selectedId !== null) return 'selected';
  return slot.candidates.length > 0 ? 'candidates' : 'empty';
}

export interface Progress {
  /** Views that are selected or skipped. */
  done: number;
  total: number;
}

export function isSettled(slot: SlotFacts): boolean {
  return slot.skipReason !== null || slot.selectedId !== null;
}

export function progressOf(slots: readonly SlotFacts[]): Progress {
  return { done: slots.filter(isSettled).length, total: slots.length };
}

export function viewsLeft({ done, total }: Progress): string {
  return done === total ? 'All views done' : `${count(total - done, 'view')} left`;
}

export interface Revisions {
  /** Grows with every change to the product's slots or listing. */
  revision: number;
  /** The revision that the last successful export was made from. */
  exportedRevision: number | null;
}

export function productStatus(product: Revisions, slots: readonly SlotFacts[]): ProductStatus {
  if (slots.every(isSettled) && slots.some((slot) => slotState(slot) === 'selected')) {
    return product.exportedRevision === product.revision ? 'exported' : 'ready';
  }
  const begun = product.exportedRevision !== null || slots.some((s) => s.candidates.length > 0);
  return begun ? 'shooting' : 'draft';
}

export function isExportable(status: ProductStatus): boolean {
  return status === 'ready' || status === 'exported';
}
