import type { FixedRatio } from '@/domain/ratio';

export type CollectionTab = 'products' | 'recipes' | 'references' | 'exports';

/** Every address in the app. Features reach each other through these, never by import. */
export const routes = {
  home: '/',
  settings: '/settings',
  managePhotos: '/settings/photos',
  backup: '/settings/backup',
  licences: '/settings/licences',

  collection: (id: string, tab: CollectionTab = 'products') => `/collection/${id}/${tab}`,
  newRecipe: (collectionId: string) => `/new-recipe/${collectionId}`,
  newBatch: (collectionId: string) => `/new-batch/${collectionId}`,
  shootReference: (collectionId: string) => `/shoot-reference/${collectionId}`,
  recipe: (id: string) => `/recipe/${id}`,

  board: (batchId: string) => `/batch/${batchId}`,
  shootBatch: (batchId: string) => `/batch/${batchId}/shoot`,
  importBatch: (batchId: string) => `/batch/${batchId}/import`,
  exportBatch: (batchId: string) => `/batch/${batchId}/export`,
  handOff: (batchId: string) => `/batch/${batchId}/hand-off`,

  product: (id: string) => `/product/${id}`,
  productDetails: (id: string) => `/product/${id}/details`,
  listing: (productId: string) => `/product/${productId}/listing`,
  sizePhoto: (productId: string) => `/product/${productId}/size`,
  shopPreview: (productId: string) => `/product/${productId}/shop`,
  exportProduct: (id: string) => `/product/${id}/export`,

  capture: (slotId: string) => `/slot/${slotId}/capture`,
  compare: (slotId: string) => `/slot/${slotId}/compare`,

  /** With a ratio, edits the crop for that ratio alone. */
  crop: (candidateId: string, ratio?: FixedRatio) =>
    `/photo/${candidateId}/crop${ratio ? `?ratio=${encodeURIComponent(ratio)}` : ''}`,
  whiten: (candidateId: string) => `/photo/${candidateId}/whiten`,
  dust: (candidateId: string) => `/photo/${candidateId}/dust`,

  delivery: (id: string) => `/delivery/${id}`,
  /** The deliveries that one export of a batch made. */
  drop: (runId: string) => `/drop/${runId}`,
} as const;
