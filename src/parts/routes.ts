import type { FixedRatio } from '@/domain/ratio';

export type CollectionTab = 'products' | 'recipes' | 'references' | 'exports';

/** Every address in the app. Features reach each other through these, never by import. */
export const routes = {
  home: '/',
  settings: '/settings',

  collection: (id: string, tab: CollectionTab = 'products') => `/collection/${id}/${tab}`,
  newRecipe: (collectionId: string) => `/new-recipe/${collectionId}`,
  newBatch: (collectionId: string) => `/new-batch/${collectionId}`,
  shootReference: (collectionId: string) => `/shoot-reference/${collectionId}`,
  recipe: (id: string) => `/recipe/${id}`,

  board: (batchId: string) => `/batch/${batchId}`,
  shootBatch: (batchId: string) => `/batch/${batchId}/shoot`,
  exportBatch: (batchId: string) => `/batch/${batchId}/export`,

  product: (id: string) => `/product/${id}`,
  listing: (productId: string) => `/product/${productId}/listing`,
  exportProduct: (id: string) => `/product/${id}/export`,

  capture: (slotId: string) => `/slot/${slotId}/capture`,
  compare: (slotId: string) => `/slot/${slotId}/compare`,

  /** With a ratio, edits the crop for that ratio alone. */
  crop: (candidateId: string, ratio?: FixedRatio) =>
    `/photo/${candidateId}/crop${ratio ? `?ratio=${encodeURIComponent(ratio)}` : ''}`,

  delivery: (id: string) => `/delivery/${id}`,
  /** The deliveries that one export of a batch made. */
  drop: (runId: string) => `/drop/${runId}`,
} as const;
